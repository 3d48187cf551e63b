import type { Lease } from '../../ledger/tenancies/lease';
import type { Table } from '../layout/content';

/** Names the tenant and the unit, followed by `extraDetails`. */
export function createTenancyDetails(
  { unit, tenancy }: Lease,
  extraDetails: [label: string, value: string][] = [],
): Table {
  const details = [
    ['Tenant', tenancy.tenantName],
    ['Unit', unit.name],
    ...(unit.addressLabel === null ? [] : [['Address', unit.addressLabel]]),
    ...extraDetails,
  ];
  return {
    type: 'table',
    columns: [
      { heading: '', type: 'label' },
      { heading: '', type: 'text' },
    ],
    rows: details.map((cells) => ({ cells })),
  };
}
