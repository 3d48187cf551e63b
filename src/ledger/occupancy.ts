import { ALL_DATES, type IsoDate } from './dates';
import { formatDate, formatDateRange } from './date-format';
import type { Tenancy } from './records';

type LeaseDates = Pick<Tenancy, 'leaseStart' | 'leaseEnd'>;

export function isCurrentTenancy({ leaseStart, leaseEnd }: LeaseDates, today: IsoDate): boolean {
  return leaseStart <= today && (leaseEnd === null || today <= leaseEnd);
}

export function doLeasesOverlap(first: LeaseDates, second: LeaseDates): boolean {
  return (
    first.leaseStart <= (second.leaseEnd ?? ALL_DATES.end) &&
    second.leaseStart <= (first.leaseEnd ?? ALL_DATES.end)
  );
}

/** "From 15 Mar 2025", or "15 Mar 2025 to 30 Jun 2026" with an end date. */
export function describeLeaseDates({ leaseStart, leaseEnd }: LeaseDates): string {
  return leaseEnd === null
    ? `From ${formatDate(leaseStart)}`
    : formatDateRange({ start: leaseStart, end: leaseEnd });
}

/** The current tenants, else the next one, else "Vacant". `tenancies` are ordered by lease start. */
export function describeOccupancy(tenancies: readonly Tenancy[], today: IsoDate): string {
  const current = tenancies.filter((tenancy) => isCurrentTenancy(tenancy, today));
  if (current.length > 0) return current.map((tenancy) => tenancy.tenantName).join(', ');

  const next = tenancies.find((tenancy) => tenancy.leaseStart > today);
  return next === undefined ? 'Vacant' : `${next.tenantName} from ${formatDate(next.leaseStart)}`;
}
