import type { ReactNode } from 'react';

import type { Review } from '../../bank/matching/review';
import { CardList } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { useFormatMoney } from '../../ui/ui-provider';

/** Who will still owe rent that is due by today, once the ticked lines are saved. */
export function UnpaidTenancies({ review }: { review: Review }): ReactNode {
  const { unpaidTenancies, ledger } = review;
  const formatMoney = useFormatMoney();
  if (unpaidTenancies.length === 0) {
    return (
      <Notice
        tone="success"
        message={`With this, all ${ledger.currency} rent due so far is paid.`}
      />
    );
  }
  return (
    <Section title="Still not paid">
      <CardList>
        {unpaidTenancies.map(({ tenancy, balanceMinor }) => (
          <ListRow
            key={tenancy.id}
            title={tenancy.tenantName}
            subtitle={tenancy.unitName}
            value={`Owes ${formatMoney(balanceMinor, ledger.currency)}`}
            valueTone="danger"
          />
        ))}
      </CardList>
    </Section>
  );
}
