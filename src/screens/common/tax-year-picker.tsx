import { type ReactNode, useState } from 'react';

import { getTaxYearContaining } from '../../ledger/dates/tax-year';
import { useSettings, useToday } from '../../state/settings';
import { useSelectedTaxYear, useSelectTaxYear, useTaxYearsIfNeeded } from '../../state/tax-year';
import { Select } from '../../ui/select';

/** Offers the years with data, the current year and the selected one. */
export function TaxYearPicker(): ReactNode {
  const selectedYear = useSelectedTaxYear();
  const selectTaxYear = useSelectTaxYear();
  const currentYear = getTaxYearContaining(useToday(), useSettings());
  // Listing the years takes a query for each, which a closed picker does not need.
  const [wasOpened, setWasOpened] = useState(false);
  const yearsWithData = useTaxYearsIfNeeded(wasOpened);

  const labelsByStartYear = new Map(
    [...yearsWithData, currentYear, selectedYear].map(({ startYear, label }) => [startYear, label]),
  );
  const options = [...labelsByStartYear]
    .map(([value, label]) => ({ value, label }))
    .sort((first, second) => second.value - first.value);

  return (
    <Select
      label="Tax year"
      options={options}
      value={selectedYear.startYear}
      onChange={selectTaxYear}
      onOpen={() => setWasOpened(true)}
    />
  );
}
