import { Row, RowGroup, Text } from '@wingline/design';

import { Screen } from '../components/frame/Screen';
import type { ScreenProps } from '../routes';
import { articlesIn } from '../tips';

export function TipCategoryScreen({ route, navigation }: ScreenProps<'TipCategory'>) {
  const { category } = route.params;
  return (
    <Screen title={category.title}>
      <Text color="muted">{category.summary}</Text>
      <RowGroup>
        {articlesIn(category.id).map(article => (
          <Row
            key={article.id}
            testID="article-row"
            label={article.title}
            detail={article.takeaway}
            onPress={() => navigation.navigate('TipArticle', { articleId: article.id })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
