import { fields } from '@tracker/shared';
import * as z from 'zod';

export const ids = (...names) =>
  z.object(Object.fromEntries(names.map((name) => [name, fields.id])));

export const paging = z.object(fields.paging);

/** A list that is short by its limit, so it has one page. */
export const wholeList = async (items) => ({ items: await items, next: null });
