import { openDemo } from '../support/app';
import { fillField, selectTab, tapButton } from '../support/screens';
import { closeDialog, type Tour } from './tour';

export const tenanciesTour: Tour = {
  name: 'tenancies',
  routeNames: [
    'TenancyDetail',
    'RentChangeForm',
    'LeaseEndForm',
    'DepositForm',
    'DepositSettlementForm',
    'TenantStatementForm',
    'OneOffChargeForm',
  ],
  async run(page, inspect) {
    await openDemo(page);
    await tapButton(page, /^Flat 2, Mill Lane/);
    await selectTab(page, 'Tenants');
    await inspect('Tenants tab', 'Current');
    await tapButton(page, 'Add tenant');
    await fillField(page, 'Full name', 'Amara Obi');
    await fillField(page, 'Lease start date', '2027-02-01');
    await tapButton(page, 'Save');
    await inspect('overlap dialog', 'This overlaps another tenancy');
    await closeDialog(page, 'Keep editing');
    await tapButton(page, 'Cancel');
    await closeDialog(page, 'Discard');

    await tapButton(page, /^Priya Shah/);
    await inspect('TenancyDetail', 'Running balance');
    for (const [buttonLabel, stateName] of [
      ['Edit tenancy', 'filled TenantForm'],
      ['Change rent', 'RentChangeForm'],
      ['End tenancy', 'LeaseEndForm'],
      ['Edit deposit', 'DepositForm'],
      ['Settle deposit', 'DepositSettlementForm'],
      ['Statement', 'TenantStatementForm'],
    ]) {
      await tapButton(page, buttonLabel);
      await inspect(stateName, 'Cancel');
      await tapButton(page, 'Cancel');
    }

    await tapButton(page, 'More actions');
    await inspect('tenancy sheet', 'Add one-off charge');
    await closeDialog(page, 'Add one-off charge');
    await inspect('OneOffChargeForm', 'Save');
    await tapButton(page, 'Cancel');
    await tapButton(page, 'More actions');
    await closeDialog(page, 'Delete');
    await inspect('delete tenancy dialog', 'End tenancy instead');
  },
};
