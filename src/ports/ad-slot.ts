import type { ComponentType } from 'react';

export interface AdSlotProps {
  /** Call when the ad fails to load; the app then unmounts the slot. */
  onError: () => void;
}

/** A banner. It sets its own height. */
export type AdSlot = ComponentType<AdSlotProps>;
