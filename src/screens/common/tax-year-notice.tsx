import type { ReactNode } from 'react';

import {
  formatTaxYearStart,
  suggestTaxYearStart,
  type TaxYearStart,
} from '../../ledger/dates/tax-year';
import { useSettings, useUpdateSettings } from '../../state/settings';
import { useToast } from '../../state/toast';
import { Notice } from '../../ui/notice';
import { useRegion } from '../../ui/ui-provider';

/** Offers the tax year of the device's country, where that differs from the default. */
export function TaxYearNotice({
  onChange,
}: {
  onChange?: (start: TaxYearStart) => void;
}): ReactNode {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { showUndoable } = useToast();
  const suggestedStart = suggestTaxYearStart(settings, useRegion());
  if (suggestedStart === undefined) return null;

  function saveStart(start: TaxYearStart): void {
    const outcome = updateSettings(start);
    showUndoable(outcome, `Your tax year now starts on ${formatTaxYearStart(start)}`);
    if (outcome.ok) onChange?.(start);
  }

  return (
    <Notice
      message={`Tax year start: ${formatTaxYearStart(settings)}`}
      actions={[
        {
          label: `Use ${formatTaxYearStart(suggestedStart)}`,
          onPress: () => saveStart(suggestedStart),
        },
      ]}
    />
  );
}
