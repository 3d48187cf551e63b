import type { Page } from '@playwright/test';

import { goBack, tapButton } from './screens';
import { chooseBackup, confirmImport } from './workflows';

const CREATED_AT = '2025-03-01T12:00:00.000Z';

/** From the Dashboard, imports 20 units whose tenants each owe 1,000.00 due on 1 March 2025. */
export async function importTwentyUnits(
  page: Page,
  getTenantName = (index: number) => `Tenant ${index + 1}`,
) {
  const indexes = Array.from({ length: 20 }, (_, index) => index);
  const backup = {
    format: 'rent-ledger-backup',
    version: 1,
    createdAt: CREATED_AT,
    settings: { taxYearStartMonth: 1, taxYearStartDay: 1, defaultCurrency: 'GBP', graceDays: 0 },
    units: indexes.map((index) => ({
      id: `unit-${index}`,
      name: `Flat ${String(index + 1).padStart(2, '0')}`,
      currency: 'GBP',
      monthlyRentMinor: 1000_00,
      dueDay: 1,
      archived: false,
      createdAt: CREATED_AT,
    })),
    tenancies: indexes.map((index) => ({
      id: `tenancy-${index}`,
      unitId: `unit-${index}`,
      tenantName: getTenantName(index),
      leaseStart: '2025-03-01',
      leaseEnd: '2025-03-31',
      rentMinor: 1000_00,
      status: 'ended',
    })),
    charges: indexes.map((index) => ({
      id: `charge-${index}`,
      tenancyId: `tenancy-${index}`,
      unitId: `unit-${index}`,
      periodStart: '2025-03-01',
      dueDate: '2025-03-01',
      amountDueMinor: 1000_00,
      waived: false,
    })),
    payments: [],
    expenses: [],
  };

  await tapButton(page, 'Settings');
  await chooseBackup(page, Buffer.from(JSON.stringify(backup)));
  await confirmImport(page);
  await goBack(page);
}
