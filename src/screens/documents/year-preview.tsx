import type { ReactNode } from 'react';

import type { MinorUnits } from '../../ledger/money/money';
import type { CurrencySummary, UnitTotals } from '../../ledger/reports/packet';
import { useYearSummary } from '../../state/documents';
import { Card, CardList } from '../../ui/card';
import { CategoryChart } from '../../ui/charts/category-chart';
import { MonthlyChart } from '../../ui/charts/monthly-chart';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { TotalsStrip } from '../../ui/totals-strip';
import { useFormatMoney } from '../../ui/ui-provider';

export function YearPreview({ startYear }: { startYear: number }): ReactNode {
  const { currencies, units } = useYearSummary(startYear);
  return (
    <Stack gap="xl">
      {currencies.map((summary) => (
        <Stack key={summary.currency}>
          <NetCard {...summary} />
          <CardList>
            {units
              .filter(({ unit }) => unit.currency === summary.currency)
              .map(({ unit, totals }) => (
                <UnitTotalsRow key={unit.id} unit={unit} totals={totals} />
              ))}
          </CardList>
          {summary.categories.length > 0 && <CategoryCard {...summary} />}
        </Stack>
      ))}
    </Stack>
  );
}

function NetCard({ currency, totals, months }: CurrencySummary): ReactNode {
  const formatMoney = useFormatMoney();
  const label = `Net, ${currency}`;
  const net = formatMoney(totals.netMinor, currency);
  return (
    <Card>
      <MonthlyChart
        months={months}
        currency={currency}
        headline={
          <Stack gap="none">
            <Text role="heading" variant="caption" tone="muted">
              {label}
            </Text>
            <Text variant="display">{net}</Text>
            <Text variant="caption" tone="muted">
              collected minus expenses
            </Text>
          </Stack>
        }
      />
    </Card>
  );
}

function UnitTotalsRow({ unit, totals }: UnitTotals): ReactNode {
  const formatMoney = useFormatMoney();
  const formatValue = (amount: MinorUnits): string => formatMoney(amount, unit.currency);
  return (
    <ListRow title={unit.name} subtitle={unit.archived ? 'Archived' : null}>
      <TotalsStrip
        totals={[
          { label: 'Collected', value: formatValue(totals.collectedMinor) },
          { label: 'Expenses', value: formatValue(totals.expensesMinor) },
          { label: 'Net', value: formatValue(totals.netMinor) },
        ]}
      />
    </ListRow>
  );
}

function CategoryCard({ currency, categories }: CurrencySummary): ReactNode {
  return (
    <Card gap="md">
      <Text role="heading" variant="strong">
        {`Expenses by category, ${currency}`}
      </Text>
      <CategoryChart categories={categories} currency={currency} />
    </Card>
  );
}
