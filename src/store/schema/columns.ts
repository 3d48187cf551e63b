import { integer, text } from 'drizzle-orm/sqlite-core';

import type { IsoDate } from '../../ledger/dates';
import type { MinorUnits } from '../../ledger/money';

export const idColumn = () => text('id').primaryKey();
export const dateColumn = (name: string) => text(name).$type<IsoDate>();
export const amountColumn = (name: string) => integer(name).$type<MinorUnits>().notNull();
export const booleanColumn = (name: string) => integer(name, { mode: 'boolean' }).notNull();
