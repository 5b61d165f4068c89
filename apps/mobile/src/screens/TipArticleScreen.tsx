import { Button, layout, Text } from '@wingline/design';
import { View } from 'react-native';

import { Leave } from '../components/frame/Leave';
import { Screen } from '../components/frame/Screen';
import { blankDraft, useOpenForm } from '../forms';
import type { ScreenProps } from '../routes';
import { useStored } from '../state';
import { findArticle, readingMinutes, TIP_CATEGORIES, type TipArticle } from '../tips';
import { ArticleBody } from '../tips/ArticleBody';
import { Helplines } from '../tips/Helplines';
import { Takeaway } from '../tips/Takeaway';

function TryIt({ label, ...choices }: NonNullable<TipArticle['action']>) {
  const openForm = useOpenForm();
  const tone = useStored(state => state.settings.defaultTone);
  const draft = { ...blankDraft(choices.kind, tone), ...choices };
  return <Button large icon="sparkles" label={label} onPress={() => openForm({ draft })} />;
}

export function TipArticleScreen({ route, navigation }: ScreenProps<'TipArticle'>) {
  const article = findArticle(route.params.articleId);
  if (!article) return <Leave />;
  const { scene } = article;
  return (
    <Screen title={TIP_CATEGORIES.find(({ id }) => id === article.category)?.title ?? 'Tips'}>
      <View style={layout.tight}>
        <Text role="heading" variant="title">
          {article.title}
        </Text>
        <Text variant="meta" color="muted">
          {`${readingMinutes(article)} min read`}
        </Text>
      </View>
      <Takeaway text={article.takeaway} />
      <ArticleBody markdown={article.bodyMd} />
      {article.helplines && <Helplines helplines={article.helplines} />}
      {article.action && <TryIt {...article.action} />}
      {scene && (
        <Button
          large
          look="soft"
          icon="barbell-outline"
          label="Practise this"
          onPress={() => navigation.navigate('Practice', { scene })}
        />
      )}
    </Screen>
  );
}
