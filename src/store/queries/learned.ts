import { eq, getTableColumns, sql } from 'drizzle-orm';

import type { PayeeGroup } from '../../ledger/bank/bank-import';
import type { LayoutAnswer, LearnedPayee, LearnedPayer } from '../../ledger/bank/learned-records';
import { listGroups } from '../../ledger/group-by';
import type { QueryContext } from '../run-query';
import { layoutAnswers, learnedPayees, learnedPayers, tenancies, units } from '../schema';
import { prepareOnce } from '../store';
import { UNIT_ORDER } from './sql-fragments';

export type NamedPayer = LearnedPayer & { tenantName: string; unitName: string };
export type NamedPayeeGroup = PayeeGroup & { unitNames: string[] };

const selectAnswers = prepareOnce(({ db }) =>
  db.select().from(layoutAnswers).orderBy(layoutAnswers.fileName, layoutAnswers.topic).prepare(),
);

const selectPayers = prepareOnce(({ db }) =>
  db
    .select({
      ...getTableColumns(learnedPayers),
      tenantName: tenancies.tenantName,
      unitName: units.name,
    })
    .from(learnedPayers)
    .innerJoin(tenancies, eq(tenancies.id, learnedPayers.tenancyId))
    .innerJoin(units, eq(units.id, tenancies.unitId))
    .orderBy(learnedPayers.nameWords, ...UNIT_ORDER)
    .prepare(),
);

const selectPayees = prepareOnce(({ db }) =>
  db
    .select({ ...getTableColumns(learnedPayees), unitName: units.name })
    .from(learnedPayees)
    .innerJoin(units, eq(units.id, learnedPayees.unitId))
    .orderBy(learnedPayees.nameWords, ...UNIT_ORDER)
    .prepare(),
);

const selectPayeesByGroup = prepareOnce(({ db }) =>
  db
    .select()
    .from(learnedPayees)
    .where(eq(learnedPayees.groupId, sql.placeholder('groupId')))
    .prepare(),
);

export function listLayoutAnswers({ store }: QueryContext): LayoutAnswer[] {
  return selectAnswers(store).all();
}

export function listLearnedPayers({ store }: QueryContext): NamedPayer[] {
  return selectPayers(store).all();
}

export function listPayeeGroups({ store }: QueryContext): NamedPayeeGroup[] {
  const groups = listGroups(selectPayees(store).all(), (payee) => payee.groupId);
  return groups.map((parts) => {
    const { id: _id, unitId: _unitId, unitName: _unitName, ...sharedFields } = parts[0];
    return {
      ...sharedFields,
      unitIds: parts.map((part) => part.unitId),
      unitNames: parts.map((part) => part.unitName),
    };
  });
}

export function listPayeeGroupParts({ store }: QueryContext, groupId: string): LearnedPayee[] {
  return selectPayeesByGroup(store).all({ groupId });
}
