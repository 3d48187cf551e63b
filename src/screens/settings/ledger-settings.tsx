import { type ReactNode, useState } from 'react';

import { formatTaxYearStart } from '../../ledger/dates/tax-year';
import { formatCount } from '../../ledger/labels';
import { MAX_GRACE_DAYS } from '../../ledger/limits';
import { useSettings, useUpdateSettings } from '../../state/settings';
import { useToast } from '../../state/toast';
import { CardList } from '../../ui/card';
import { ChevronRightIcon } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { findOptionLabel, type SelectionProps } from '../../ui/options';
import { OptionSheet } from '../../ui/overlays/action-sheet';
import { CURRENCY_OPTIONS } from '../common/field-options';
import { useAppNavigation } from '../routes';

const GRACE_OPTIONS = Array.from({ length: MAX_GRACE_DAYS + 1 }, (_, days) => ({
  value: days,
  label: formatCount(days, 'day'),
}));

export function LedgerSettings(): ReactNode {
  const navigation = useAppNavigation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { showFailure } = useToast();

  return (
    <CardList>
      <ListRow
        title="Tax year start"
        value={formatTaxYearStart(settings)}
        valueTone="accent"
        trailingIcon={ChevronRightIcon}
        onPress={() => navigation.navigate('TaxYearStartForm')}
      />
      <OptionRow
        title="Default currency"
        subtitle="For new units"
        options={CURRENCY_OPTIONS}
        value={settings.defaultCurrency}
        onChange={(defaultCurrency) => showFailure(updateSettings({ defaultCurrency }))}
      />
      <OptionRow
        title="Overdue grace period"
        subtitle="Days allowed after the due date"
        options={GRACE_OPTIONS}
        value={settings.graceDays}
        onChange={(graceDays) => showFailure(updateSettings({ graceDays }))}
      />
    </CardList>
  );
}

function OptionRow<Value>({
  title,
  subtitle,
  ...selection
}: SelectionProps<Value> & { title: string; subtitle: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        value={findOptionLabel(selection.options, selection.value)}
        valueTone="accent"
        trailingIcon={ChevronRightIcon}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet title={title} visible={isOpen} onClose={() => setIsOpen(false)} {...selection} />
    </>
  );
}
