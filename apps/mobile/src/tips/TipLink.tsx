import { Button } from '@wingline/design';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../routes';
import { findArticle } from './library';

export function TipLink({ articleId, title }: { articleId: string; title?: string }) {
  const navigation = useAppNavigation();
  const article = findArticle(articleId);
  return (
    article && (
      <Button
        look="link"
        label={title ?? `Read: ${article.title}`}
        onPress={() => navigation.navigate('TipArticle', { articleId })}
        style={styles.link}
      />
    )
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start' },
});
