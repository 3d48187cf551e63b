import {
  type AnySQLiteColumn,
  index,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import type { LearnedParty } from '../../ledger/bank/learned-records';
import { EXPENSE_CATEGORIES } from '../../ledger/records';
import { checkBoolean, checkDate, checkEnum, checkLength, checkPositiveAmount } from './checks';
import {
  createAmountColumn,
  createBooleanColumn,
  createDateColumn,
  createIdColumn,
} from './columns';
import { createTenancyIdColumn } from './tenancies';
import { createUnitIdColumn } from './units';

export const layoutAnswers = sqliteTable(
  'layout_answers',
  {
    id: createIdColumn(),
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
    id: createIdColumn(),
    tenancyId: createTenancyIdColumn(),
    ...createPartyColumns(),
  },
  (table) => [index('learned_payers_by_tenancy').on(table.tenancyId), ...checkPartyColumns(table)],
);

export const learnedPayees = sqliteTable(
  'learned_payees',
  {
    id: createIdColumn(),
    groupId: text('group_id').notNull(),
    unitId: createUnitIdColumn(),
    category: text('category', { enum: EXPENSE_CATEGORIES }).notNull(),
    replacesOccurrence: createBooleanColumn('replaces_occurrence'),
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
    amountMinor: createAmountColumn('amount_minor'),
    lastSeenOn: createDateColumn('last_seen_on').notNull(),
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
