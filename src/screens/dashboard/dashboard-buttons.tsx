import { memo, type ReactNode } from 'react';

import { IconButton } from '../../ui/button';
import { HeaderButtons } from '../../ui/header-buttons';
import { FileTextIcon, LandmarkIcon, SettingsIcon } from '../../ui/icons';
import { useAppNavigation } from '../routes';

/** Memoized, so that a payment does not update the native header. */
export const DashboardButtons = memo(function DashboardButtons({
  hasUnits,
}: {
  hasUnits: boolean;
}): ReactNode {
  const navigation = useAppNavigation();
  return (
    <HeaderButtons>
      {hasUnits && (
        <IconButton
          label="Import statement"
          icon={LandmarkIcon}
          onPress={() => navigation.navigate('StatementImport')}
        />
      )}
      <IconButton
        label="Tax Packet"
        icon={FileTextIcon}
        onPress={() => navigation.navigate('TaxPacket')}
      />
      <IconButton
        label="Settings"
        icon={SettingsIcon}
        onPress={() => navigation.navigate('Settings')}
      />
    </HeaderButtons>
  );
});
