import { openDemo } from '../support/app';
import { createReceiptPhoto } from '../support/receipt-photo';
import { selectTab, tapButton } from '../support/screens';
import { choosePhoto } from '../support/workflows';
import { closeDialog, type Tour } from './tour';

export const unitsTour: Tour = {
  name: 'units and expenses',
  routeNames: [
    'UnitDetail',
    'ArchiveUnitForm',
    'RepeatingExpenseForm',
    'ExpenseForm',
    'PhotoViewer',
  ],
  async run(page, inspect) {
    await openDemo(page);
    await tapButton(page, /^Flat 2, Mill Lane/);
    await inspect('UnitDetail', 'December 2026');
    await tapButton(page, 'More actions');
    await inspect('unit sheet', 'Archive');
    await closeDialog(page, 'Delete');
    await inspect('delete unit dialog', 'Archive instead');
    await closeDialog(page, 'Archive instead');
    await inspect('ArchiveUnitForm', 'Cancel');
    await tapButton(page, 'Cancel');

    await selectTab(page, 'Expenses');
    await tapButton(page, '2 repeating expenses');
    await inspect('Expenses tab', 'Total expenses');
    await tapButton(page, /^Mortgage interest, Monthly/);
    await inspect('RepeatingExpenseForm', 'Stop repeating');
    await tapButton(page, 'Cancel');

    await tapButton(page, 'Add expense');
    await inspect('ExpenseForm', 'Category');
    await choosePhoto(page, await createReceiptPhoto(page));
    await tapButton(page, 'View photo 1');
    await page.getByRole('img', { name: 'Receipt' }).waitFor();
    await inspect('PhotoViewer', 'Close');
    await tapButton(page, 'Close');
    await tapButton(page, 'More options');
    await inspect('expanded ExpenseForm', 'Monthly');
  },
};
