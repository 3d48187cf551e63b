import type { Region } from '../../ledger/settings/region';
import type { PageSetup } from '../../ports/printer';

const MARGIN = 40;
const A4_PAGE: PageSetup = { width: 595, height: 842, margin: MARGIN };
const LETTER_PAGE: PageSetup = { width: 612, height: 792, margin: MARGIN };

export function getPageSetup({ countryCode }: Region): PageSetup {
  return countryCode === 'US' || countryCode === 'CA' ? LETTER_PAGE : A4_PAGE;
}
