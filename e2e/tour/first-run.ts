import { openApp } from '../support/app';
import { failNextWrite } from '../support/failures';
import { fillField, goBack, selectTab, tapButton, toggleSwitch } from '../support/screens';
import { closeDialog, type Tour } from './tour';

export const firstRunTour: Tour = {
  name: 'first run',
  routeNames: ['UnitForm', 'TenantForm'],
  async run(page, inspect) {
    await openApp(page, { today: '2025-03-15' });
    await inspect('empty Dashboard', 'No units yet');
    await tapButton(page, 'Tax Packet');
    await inspect('empty TaxPacket', 'Nothing to export yet');
    await goBack(page);
    await tapButton(page, 'Settings');
    await tapButton(page, /^Learned from statements/);
    await inspect('empty LearnedFromStatements', 'Nothing learned yet');
    await goBack(page);
    await tapButton(page, /^Safety copies/);
    await inspect('empty SafetyCopies', 'No safety copies yet');
    await goBack(page);
    await goBack(page);

    await tapButton(page, 'Add unit');
    await inspect('UnitForm', 'Monthly rent');
    await fillField(page, 'Name', 'The Old Schoolhouse Annexe, Llanfairpwllgwyngyll, Anglesey');
    await tapButton(page, 'Save');
    await inspect('invalid field', 'Enter an amount.');
    await fillField(page, 'Monthly rent', '123456.78');
    await failNextWrite(page);
    await tapButton(page, 'Save');
    await inspect('failed save', "Couldn't save. Try again.");
    await tapButton(page, 'Cancel');
    await inspect('discard dialog', 'Discard your changes?');
    await closeDialog(page, 'Keep editing');
    await tapButton(page, 'Save');

    await inspect('empty Ledger tab', 'No tenant yet');
    await selectTab(page, 'Expenses');
    await inspect('empty Expenses tab', 'No expenses in 2025');
    await selectTab(page, 'Ledger');

    await tapButton(page, 'Add tenant');
    await inspect('TenantForm', 'Full name');
    await fillField(page, 'Full name', 'Maria-Magdalena Featherstonehaugh-Cholmondeley');
    await fillField(page, 'Lease start date', '2005-03-01');
    await tapButton(page, 'More options');
    await toggleSwitch(page, 'Keep extending');
    await tapButton(page, 'Save');
    await inspect('long schedule dialog', 'Is the year right?');
    await closeDialog(page, 'Keep editing');
    await toggleSwitch(page, 'Rent has been paid so far');
    await inspect('expanded TenantForm', 'Paid up to');
    await toggleSwitch(page, 'Rent has been paid so far');
    await fillField(page, 'Lease start date', '2025-03-01');
    await tapButton(page, 'Save');
    await inspect('UnitDetail with long names', 'Undo');

    await goBack(page);
    await failNextWrite(page);
    await tapButton(page, 'Mark Mar paid');
    await inspect('error toast', "Couldn't save. Try again.");
    await tapButton(page, '1 overdue charge');
    await inspect('Arrears with long names', 'Who owes what');
    await tapButton(page, /^March 2025/);
    await inspect('unpaid ChargeDetail', 'Record payment');
    await tapButton(page, 'Mark paid in full');
    await goBack(page);
    await inspect('empty Arrears', 'Nothing is overdue');
  },
};
