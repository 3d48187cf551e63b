import { fillField, getButton, goBack, swipeRow, tapButton } from '../support/screens';
import { closeDialog, openDemo, selectTab, type Tour } from './tour';

export const paymentsTour: Tour = {
  name: 'payments',
  routeNames: [
    'Dashboard',
    'Arrears',
    'ChargeDetail',
    'PaymentEntry',
    'AmountDueForm',
    'RefundForm',
  ],
  async run(page, inspect) {
    await openDemo(page);
    await inspect('Dashboard', 'Mark Dec paid');
    await tapButton(page, /^Tax year/);
    await inspect('tax year sheet', '2025-26');
    await closeDialog(page);
    await tapButton(page, 'Mark Dec paid');
    await inspect('toast with actions', 'Undo');
    await tapButton(page, 'Undo');
    await inspect('plain toast', 'Undone');

    await tapButton(page, /overdue charges$/);
    await inspect('Arrears', 'December 2026');
    await tapButton(page, /^December 2026/);
    await inspect('ChargeDetail', 'Record payment');
    await tapButton(page, /^1 Dec 2026/);
    await inspect('payment sheet', 'Mark as bounced');
    await closeDialog(page);
    await tapButton(page, 'Edit amount due');
    await tapButton(page, 'Work out a part period');
    await inspect('AmountDueForm', 'First day');
    await tapButton(page, 'Cancel');
    await tapButton(page, 'Refund');
    await inspect('RefundForm', 'Method');
    await tapButton(page, 'Cancel');

    await tapButton(page, 'Record payment');
    await inspect('PaymentEntry', 'settles this charge');
    await fillField(page, 'Amount', '2000');
    await tapButton(page, 'Save');
    await inspect('overpayment dialog', 'Keep as credit');
    await closeDialog(page, 'Keep as credit');
    await inspect('ChargeDetail with credit', 'Move credit');

    await goBack(page);
    await swipeRow(page, getButton(page, /^January 2027/).first());
    await inspect('swiped row', 'Mark paid in full');
  },
};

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
