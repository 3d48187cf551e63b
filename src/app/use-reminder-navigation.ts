import type { NavigationContainerRef } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';

import type { ReminderTarget } from '../ledger/charges/reminders';
import type { RouteParams } from '../screens/routes';
import { useReminderTapListener } from '../state/reminders';

type RootNavigation = NavigationContainerRef<RouteParams>;

/** Opens the screen of a tapped reminder. If a form is open, waits until the user has left it. */
export function useReminderNavigation(navigation: RootNavigation): void {
  const [target, setTarget] = useState<ReminderTarget | null>(null);
  useReminderTapListener(setTarget);

  useEffect(() => {
    if (target === null) return;
    const openTarget = (): void => {
      if (!navigation.isReady() || isModalOpen(navigation)) return;
      setTarget(null);
      navigation.navigate(target, undefined, { pop: true });
    };
    openTarget();
    // This event also follows each change of the focused screen.
    return navigation.addListener('options', openTarget);
  }, [navigation, target]);
}

function isModalOpen(navigation: RootNavigation): boolean {
  const options: NativeStackNavigationOptions = navigation.getCurrentOptions() ?? {};
  return (options.presentation ?? 'card') !== 'card';
}
