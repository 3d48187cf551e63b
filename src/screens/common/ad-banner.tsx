import { useIsFocused } from '@react-navigation/native';
import { createElement, type ReactNode, useState } from 'react';

import { useAdSlot } from '../../state/flags';

/** Mounts the ad only while its screen has the focus, so that a screen under a form holds none. */
export function AdBanner(): ReactNode {
  const adSlot = useAdSlot();
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);

  if (adSlot === undefined || !isFocused || hasFailed) return null;
  return createElement(adSlot, { onError: () => setHasFailed(true) });
}
