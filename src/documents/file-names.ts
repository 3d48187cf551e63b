import { formatCompactDate } from '../ledger/dates/date-format';
import type { DateRange, IsoDate } from '../ledger/dates/dates';
import type { Tenancy } from '../ledger/records';
import type { Packet } from '../ledger/reports/packet';
import { createFileNameSlug } from '../ledger/storage/file-name';

export function formatPacketFileName(
  { taxYear, createdOn }: Packet,
  extension: 'pdf' | 'csv',
): string {
  return `tax-packet-${taxYear.label}-${formatCompactDate(createdOn)}.${extension}`;
}

export function formatStatementFileName(tenancy: Tenancy, { start, end }: DateRange): string {
  return `statement-${formatTenantSlug(tenancy)}-${formatCompactDate(start)}-${formatCompactDate(end)}.pdf`;
}

export function formatReceiptFileName(tenancy: Tenancy, paidOn: IsoDate): string {
  return `receipt-${formatTenantSlug(tenancy)}-${formatCompactDate(paidOn)}.pdf`;
}

function formatTenantSlug({ tenantName }: Tenancy): string {
  return createFileNameSlug(tenantName, 'tenant');
}
