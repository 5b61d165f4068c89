import type { Goal, Kind, OpenerKind, Scene } from '@wingline/contracts';
import type { TipCategory } from './categories';

export type Helpline = { name: string; serves: string } & ({ phone: string } | { site: string });

export interface TipArticle {
  id: string;
  category: TipCategory['id'];
  title: string;
  /** The one thing to remember, for someone who reads no further. */
  takeaway: string;
  /** Without the title. Each blockquote is an example, in the form that `readExample` takes. */
  bodyMd: string;
  order: number;
  /** A button into the flow that the article teaches. */
  action?: { label: string; kind: Kind; goal?: Goal; openerKind?: OpenerKind };
  /** The practice scene in which to try it out. */
  scene?: Scene;
  /** Listed straight after the body. */
  helplines?: readonly Helpline[];
}

/** An article takes its category and order from the list that it is in. */
export type UnfiledArticle = Omit<TipArticle, 'category' | 'order'>;

const WORDS_PER_MINUTE = 200;

export function readingMinutes({ bodyMd }: Pick<TipArticle, 'bodyMd'>): number {
  return Math.ceil(bodyMd.split(/\s+/).length / WORDS_PER_MINUTE);
}
