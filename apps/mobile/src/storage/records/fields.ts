import { z } from 'zod';

// Records have no length caps, since they must still open after a limit changes.

export const id = z.guid();
export const instant = z.iso.datetime();

// These have defaults, so a record stored before the field existed opens as it is.
export const text = z.string().default('');
export const orNull = <Value extends z.ZodType>(value: Value) => value.nullable().default(null);
export const listOf = <Item extends z.ZodType>(item: Item) => z.array(item).default(() => []);

export interface Dated {
  id: string;
  createdAt: string;
}

export const oldestFirst = (a: Dated, b: Dated) =>
  Date.parse(a.createdAt) - Date.parse(b.createdAt) || Number(a.id > b.id) - Number(a.id < b.id);
