import {
  type AnySQLiteColumn,
  index,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import type { LearnedParty } from '../../ledger/bank-records';
import { EXPENSE_CATEGORIES } from '../../ledger/records';
import { checkBoolean, checkDate, checkEnum, checkLength, checkPositiveAmount } from './checks';
import { amountColumn, booleanColumn, dateColumn, idColumn } from './columns';
import { tenancies } from './tenancies';
import { units } from './units';

export const layoutAnswers = sqliteTable(
  'layout_answers',
  {
    id: idColumn(),
    layoutSignature: text('layout_signature').notNull(),
    topic: text('topic').notNull(),
    answer: text('answer').notNull(),
    label: text('label').notNull(),
    fileName: text('file_name').notNull(),
  },
  (table) => [uniqueIndex('layout_answers_by_layout').on(table.layoutSignature, table.topic)],
);

export const learnedPayers = sqliteTable(
  'learned_payers',
  {
    id: idColumn(),
    tenancyId: text('tenancy_id')
      .notNull()
      .references(() => tenancies.id, { onDelete: 'cascade' }),
    ...createPartyColumns(),
  },
  (table) => [index('learned_payers_by_tenancy').on(table.tenancyId), ...checkPartyColumns(table)],
);

export const learnedPayees = sqliteTable(
  'learned_payees',
  {
    id: idColumn(),
    groupId: text('group_id').notNull(),
    unitId: text('unit_id')
      .notNull()
      .references(() => units.id, { onDelete: 'cascade' }),
    category: text('category', { enum: EXPENSE_CATEGORIES }).notNull(),
    replacesOccurrence: booleanColumn('replaces_occurrence'),
    ...createPartyColumns(),
  },
  (table) => [
    index('learned_payees_by_unit').on(table.unitId),
    checkEnum(table.category),
    checkBoolean(table.replacesOccurrence),
    ...checkPartyColumns(table),
  ],
);

function createPartyColumns() {
  return {
    nameWords: text('name_words').notNull(),
    referenceWords: text('reference_words'),
    amountMinor: amountColumn('amount_minor'),
    lastSeenOn: dateColumn('last_seen_on').notNull(),
  };
}

function checkPartyColumns(table: Record<keyof LearnedParty, AnySQLiteColumn>) {
  return [
    checkLength(table.nameWords),
    checkLength(table.referenceWords),
    checkPositiveAmount(table.amountMinor),
    checkDate(table.lastSeenOn),
  ];
}
