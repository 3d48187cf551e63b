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

export function ArrearsSummary({ arrears, overdueCount }: Omit<Dashboard, 'rows'>): ReactNode {
  const navigation = useAppNavigation();
  const formatMoney = useFormatMoney();

  return (
    <Card>
      <StableHeight>
        <Stack gap="none">
          <Text variant="caption" tone="muted">
            Arrears
          </Text>
          {overdueCount === 0 ? (
            <>
              <Text variant="display">None</Text>
              <Text variant="smallStrong" tone="success">
                Everyone is up to date
              </Text>
            </>
          ) : (
            <>
              <Inline gap="xl" wrap>
                {arrears.map(({ currency, amountMinor }) => (
                  <Text key={currency} variant="display">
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
