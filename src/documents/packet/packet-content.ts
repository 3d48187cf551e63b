import { formatDate, formatDateRange } from '../../ledger/dates/date-format';
import type { Packet } from '../../ledger/reports/packet';
import type { Region } from '../../ledger/settings/region';
import type { DocumentContent } from '../layout/content';
import { createCurrencySection } from './currency-section';
import { createNotesSection, createSummarySection } from './summary-section';
import { createUnitSection } from './unit-section';

export function createPacketContent(packet: Packet, region: Region): DocumentContent {
  const { taxYear, createdOn } = packet;
  return {
    title: `Tax Year Packet ${taxYear.label}`,
    subtitle: `${formatDateRange(taxYear)} · Created ${formatDate(createdOn)}`,
    sections: [
      createSummarySection(packet),
      createNotesSection(packet),
      ...packet.currencies.map((summary) => createCurrencySection(summary, region)),
      ...packet.units.map((unit) => createUnitSection(unit, packet)),
    ],
  };
}
