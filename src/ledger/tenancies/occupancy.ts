import { formatDate, formatDateRange } from '../dates/date-format';
import { ALL_DATES, type IsoDate } from '../dates/dates';
import type { Tenancy } from '../records';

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

/** The current tenancies, else the next one. `tenancies` are ordered by lease start. */
export function listOccupants<Dated extends LeaseDates>(
  tenancies: readonly Dated[],
  today: IsoDate,
): Dated[] {
  const current = tenancies.filter((tenancy) => isCurrentTenancy(tenancy, today));
  if (current.length > 0) return current;
  return tenancies.filter((tenancy) => tenancy.leaseStart > today).slice(0, 1);
}

export function describeOccupancy(
  tenancies: readonly (LeaseDates & Pick<Tenancy, 'tenantName'>)[],
  today: IsoDate,
): string {
  const names = listOccupants(tenancies, today).map(({ tenantName, leaseStart }) =>
    leaseStart > today ? `${tenantName} from ${formatDate(leaseStart)}` : tenantName,
  );
  return names.length === 0 ? 'Vacant' : names.join(', ');
}
