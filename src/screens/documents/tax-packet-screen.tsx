import { type ReactNode, useState } from 'react';

import { formatDateRange } from '../../ledger/dates/date-format';
import { DISCLAIMER } from '../../ledger/labels';
import { useSelectedTaxYear, useTaxYearsWithData } from '../../state/tax-year';
import { EmptyState } from '../../ui/empty-state';
import { FileTextIcon } from '../../ui/icons';
import { Screen } from '../../ui/screen';
import { ScreenTitle } from '../../ui/section';
import { Select } from '../../ui/select';
import { Text } from '../../ui/text';
import { SharePhotosButton } from '../expenses/share-photos-button';
import { EarlierExports } from './earlier-exports';
import { ExportButtons } from './export-buttons';
import { YearPreview } from './year-preview';

export function TaxPacketScreen(): ReactNode {
  const taxYears = useTaxYearsWithData();
  const [preferredStartYear, setPreferredStartYear] = useState(useSelectedTaxYear().startYear);
  // `taxYears` is newest first, so a year without data gives way to the nearest earlier one.
  const taxYear =
    taxYears.find(({ startYear }) => startYear <= preferredStartYear) ?? taxYears.at(-1);

  if (taxYear === undefined) return <EmptyTaxPacketScreen />;
  return (
    <Screen footer={<ExportButtons startYear={taxYear.startYear} />}>
      <ScreenTitle
        title="Tax Packet"
        subtitle={formatDateRange(taxYear)}
        trailing={
          <Select
            label="Tax year"
            options={taxYears.map(({ startYear, label }) => ({ value: startYear, label }))}
            value={taxYear.startYear}
            onChange={setPreferredStartYear}
          />
        }
      />
      <YearPreview startYear={taxYear.startYear} />
      <SharePhotosButton year={taxYear} />
      <EarlierExports />
      <Text variant="caption" tone="muted">
        {DISCLAIMER}
      </Text>
    </Screen>
  );
}

function EmptyTaxPacketScreen(): ReactNode {
  return (
    <Screen>
      <ScreenTitle title="Tax Packet" />
      <EmptyState
        icon={FileTextIcon}
        title="Nothing to export yet"
        message="Add a tenant or an expense to a unit. You can then create a PDF of the year for your accountant here."
      />
      <EarlierExports />
    </Screen>
  );
}
