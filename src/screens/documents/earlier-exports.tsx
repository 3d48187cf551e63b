import type { ReactNode } from 'react';

import { formatTimestampDate } from '../../ledger/dates/date-format';
import { usePacketExports } from '../../state/documents';
import { CardList } from '../../ui/card';
import { ShareIcon } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { useOpenExport } from './use-open-export';

export function EarlierExports(): ReactNode {
  const packetExports = usePacketExports();
  const openExport = useOpenExport();

  if (packetExports.length === 0) return null;
  return (
    <Section title="Earlier exports">
      <CardList>
        {packetExports.map((packetExport) => (
          <ListRow
            key={packetExport.id}
            title={packetExport.taxYearLabel}
            subtitle={`Created ${formatTimestampDate(packetExport.createdAt)}`}
            trailingIcon={ShareIcon}
            onPress={() => void openExport(packetExport)}
          />
        ))}
      </CardList>
    </Section>
  );
}
