import { openDemo } from '../support/app';
import { failNextPrint } from '../support/failures';
import { tapButton } from '../support/screens';
import { deleteDemoPackets } from '../support/stored-files';
import { downloadWithButton } from '../support/workflows';
import type { Tour } from './tour';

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
    await downloadWithButton(page, 'Retry');
    await inspect('earlier exports', 'Earlier exports');
    await deleteDemoPackets(page);
    await tapButton(page, /^2026-27, Created/);
    await inspect('missing PDF dialog', 'This PDF is no longer on this phone');
  },
};
