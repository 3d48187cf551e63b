import type { ReactNode } from 'react';

import { IconButton } from '../../ui/button';
import { LandmarkIcon } from '../../ui/icons';
import { useAppNavigation } from '../routes';

export function ImportStatementButton(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <IconButton
      label="Import statement"
      icon={LandmarkIcon}
      onPress={() => navigation.navigate('StatementImport')}
    />
  );
}
