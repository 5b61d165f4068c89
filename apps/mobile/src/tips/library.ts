import type { TipArticle, UnfiledArticle } from './article';
import { asking } from './articles/asking';
import { confidence } from './articles/confidence';
import { conversation } from './articles/conversation';
import { openers } from './articles/openers';
import { profile } from './articles/profile';
import { TIP_CATEGORIES, type TipCategory } from './categories';

const BY_CATEGORY: Record<TipCategory['id'], readonly UnfiledArticle[]> = {
  openers,
  conversation,
  asking,
  profile,
  confidence,
};

const ARTICLES: readonly TipArticle[] = TIP_CATEGORIES.flatMap(({ id: category }) =>
  BY_CATEGORY[category].map((article, order) => ({ ...article, category, order }))
);

/** In reading order. */
export function articlesIn(categoryId: TipCategory['id']): TipArticle[] {
  return ARTICLES.filter(article => article.category === categoryId);
}

export function findArticle(id: string): TipArticle | undefined {
  return ARTICLES.find(article => article.id === id);
}
