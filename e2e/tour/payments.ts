import { openDemo } from '../support/app';
import { fillField, getButton, goBack, swipeRow, tapButton } from '../support/screens';
import { closeDialog, type Tour } from './tour';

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
