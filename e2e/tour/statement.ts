import { openDemo } from '../support/app';
import { tapButton, toggleCheckbox } from '../support/screens';
import { chooseStatement } from '../support/workflows';
import { closeDialog, type Tour } from './tour';

/** Ambiguous dates, a certain and an uncertain payer, spending, and an unreadable row. */
const STATEMENT_CSV = `Date,Description,Amount
01/01/2027,P SHAH RENT,600.00
02/01/2027,HELEN CARTER,1200.00
03/01/2027,HALIFAX,-700.00
03/01/2027,TESCO,-12.50
04/01/2027,CAFE,1x.50
05/01/2027,ALDI,-9.10
`;

export const statementTour: Tour = {
  name: 'statement import',
  routeNames: ['StatementImport', 'LearnedFromStatements'],
  async run(page, inspect) {
    await openDemo(page);
    await tapButton(page, 'Import statement');
    await inspect('StatementImport', 'Choose file');
    await chooseStatement(page, '%PDF-1.7');
    await inspect('refused statement', 'This file is a PDF');
    await chooseStatement(page, STATEMENT_CSV);
    await inspect('date order question', 'Day first');
    await tapButton(page, /^Day first/);
    await inspect('currency question', 'GBP');
    await tapButton(page, /GBP/);

    await toggleCheckbox(page, /HELEN CARTER/);
    await tapButton(page, /lines left out/);
    await inspect('statement review', 'HALIFAX');
    await tapButton(page, /HELEN CARTER/);
    await inspect('money in dialog', 'Tick this line');
    await closeDialog(page);
    await tapButton(page, /^HALIFAX/);
    await inspect('money out dialog', 'Tick this line');
    await closeDialog(page);
    await tapButton(page, /^Save/);

    await tapButton(page, 'Settings');
    await tapButton(page, /^Learned from statements/);
    await inspect('LearnedFromStatements', 'HELEN CARTER');
  },
};
