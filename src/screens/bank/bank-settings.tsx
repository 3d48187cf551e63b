import type { ReactNode } from 'react';

import { CardList } from '../../ui/card';
import { ChevronRightIcon } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { useAppNavigation } from '../routes';

export function BankSettings(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <CardList>
      <ListRow
        title="Learned from statements"
        subtitle="Payers, payees and file layouts"
        trailingIcon={ChevronRightIcon}
        onPress={() => navigation.navigate('LearnedFromStatements')}
      />
    </CardList>
  );
}
