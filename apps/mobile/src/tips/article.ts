import type { Goal, Kind, OpenerKind } from '@wingline/contracts';
import type { TipCategory } from './categories';

export interface TipArticle {
  id: string;
  category: TipCategory['id'];
  title: string;
  summary: string;
  /** Without the title. An example is a blockquote that opens `**Weak:**` or `**Better:**`. */
  bodyMd: string;
  order: number;
  /** A button into the flow that the article teaches. */
  action?: { label: string; kind: Kind; goal?: Goal; openerKind?: OpenerKind };
}

/** An article takes its category and order from the list that it is in. */
export type UnfiledArticle = Omit<TipArticle, 'category' | 'order'>;

const WORDS_PER_MINUTE = 200;

export function readingMinutes({ bodyMd }: Pick<TipArticle, 'bodyMd'>): number {
  return Math.ceil(bodyMd.split(/\s+/).length / WORDS_PER_MINUTE);
}
