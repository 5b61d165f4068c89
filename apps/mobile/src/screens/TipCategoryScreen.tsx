import { Row, RowGroup, Text } from '@wingline/design';

import { Leave } from '../components/frame/Leave';
import { Screen } from '../components/frame/Screen';
import type { ScreenProps } from '../routes';
import { articlesIn, TIP_CATEGORIES } from '../tips';

export function TipCategoryScreen({ route, navigation }: ScreenProps<'TipCategory'>) {
  const category = TIP_CATEGORIES.find(({ id }) => id === route.params.categoryId);
  if (!category) return <Leave />;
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
