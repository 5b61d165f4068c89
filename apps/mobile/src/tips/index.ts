export { readingMinutes, type TipArticle } from './article';
export { TIP_CATEGORIES, type TipCategory } from './categories';
export { articlesIn, findArticle } from './library';
