import type { ReactNode } from 'react';

import { formatCount } from '../../ledger/labels';
import type { Dashboard } from '../../store/queries/dashboard';
import { Card } from '../../ui/card';
import { InlineLink } from '../../ui/inline-link';
import { Inline, Stack } from '../../ui/layout';
import { StableHeight } from '../../ui/stable-height';
import { Text } from '../../ui/text';
import { useFormatMoney } from '../../ui/ui-provider';
import { useAppNavigation } from '../routes';

const MAX_LARGE_TOTAL_COUNT = 2;

export function ArrearsSummary({ arrears, overdueCount, rows }: Dashboard): ReactNode {
  const navigation = useAppNavigation();
  const formatMoney = useFormatMoney();
  // Counted from the units, not from `arrears`, so that a payment never changes the size.
  const currencyCount = new Set(rows.map(({ unit }) => unit.currency)).size;
  const totalVariant = currencyCount > MAX_LARGE_TOTAL_COUNT ? 'heading' : 'display';

  return (
    <Card>
      <StableHeight>
        <Stack gap="none">
          <Text variant="caption" tone="muted">
            Arrears
          </Text>
          {overdueCount === 0 ? (
            <>
              <Text variant={totalVariant}>None</Text>
              <Text variant="smallStrong" tone="success">
                Everyone is up to date
              </Text>
            </>
          ) : (
            <>
              <Inline gap="xl" wrap>
                {arrears.map(({ currency, amountMinor }) => (
                  <Text key={currency} variant={totalVariant}>
                    {formatMoney(amountMinor, currency)}
                  </Text>
                ))}
              </Inline>
              <InlineLink
                tone="danger"
                label={formatCount(overdueCount, 'overdue charge')}
                onPress={() => navigation.navigate('Arrears')}
              />
            </>
          )}
        </Stack>
      </StableHeight>
    </Card>
  );
}
