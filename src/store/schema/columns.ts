import { integer, text } from 'drizzle-orm/sqlite-core';

import type { IsoDate } from '../../ledger/dates/dates';
import type { MinorUnits } from '../../ledger/money/money';

export const createIdColumn = () => text('id').primaryKey();
export const createDateColumn = (name: string) => text(name).$type<IsoDate>();
export const createAmountColumn = (name: string) => integer(name).$type<MinorUnits>().notNull();
export const createBooleanColumn = (name: string) => integer(name, { mode: 'boolean' }).notNull();
