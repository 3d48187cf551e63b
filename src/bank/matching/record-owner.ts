import type { ImportTenancy, LedgerRecord } from '../../ledger/bank/bank-import';
import type { PayerIdentity } from './payer-identity';

/** How well a line's payer agrees with a record, best first. */
export const OWNER_RANKS = { same: 0, similar: 1, unknown: 2 };

/** One of `OWNER_RANKS`, or null where the line belongs to another tenant. */
export function rankRecordOwner(record: LedgerRecord, identity: PayerIdentity): number | null {
  if (hasOwner(record, identity.tenancies)) return OWNER_RANKS.same;
  if (identity.isExclusive) return null;
  return hasOwner(record, identity.similarTenancies) ? OWNER_RANKS.similar : OWNER_RANKS.unknown;
}

function hasOwner(record: LedgerRecord, tenancies: readonly ImportTenancy[]): boolean {
  return tenancies.some(({ id, unitId }) =>
    record.type === 'expense' ? record.unitIds.includes(unitId) : record.tenancyId === id,
  );
}
