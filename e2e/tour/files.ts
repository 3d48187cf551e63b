import type { Page } from '@playwright/test';

import { failNextPrint } from '../support/failures';
import { captureDownload, pickFile } from '../support/files';
import { tapButton } from '../support/screens';
import { deleteDemoPackets } from '../support/stored-files';
import { closeDialog, openDemo, type Tour } from './tour';

/** Ambiguous dates, a certain and an uncertain payer, spending, and an unreadable row. */
const STATEMENT_CSV = `Date,Description,Amount
01/01/2027,P SHAH RENT,600.00
02/01/2027,HELEN CARTER,1200.00
03/01/2027,HALIFAX,-700.00
03/01/2027,TESCO,-12.50
04/01/2027,CAFE,1x.50
05/01/2027,ALDI,-9.10
`;

function chooseStatement(page: Page, text: string) {
  const file = { name: 'statement.csv', buffer: Buffer.from(text) };
  return pickFile(page, file, () => tapButton(page, 'Choose file'));
}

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

    await page.getByRole('checkbox', { name: /HELEN CARTER/ }).click();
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

export const packetTour: Tour = {
  name: 'tax packet',
  routeNames: ['TaxPacket'],
  async run(page, inspect) {
    await openDemo(page);
    await tapButton(page, 'Tax Packet');
    await inspect('TaxPacket', 'Create PDF');
    await failNextPrint(page);
    await tapButton(page, 'Create PDF');
    await inspect('failed PDF', "Couldn't create the PDF. Try again.");
    await captureDownload(page, () => tapButton(page, 'Retry'));
    await inspect('earlier exports', 'Earlier exports');
    await deleteDemoPackets(page);
    await tapButton(page, /^2026-27, Created/);
    await inspect('missing PDF dialog', 'This PDF is no longer on this phone');
  },
};
