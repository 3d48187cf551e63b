import { registerRootComponent } from 'expo';

import { createApp } from '../src/app/create-app';
import { getAdSlot } from './ad-slots';
import { createBrowserServices } from './browser/browser-services';
import { bundledFlagSource } from './flags/bundled-flag-source';
import { readLaunchOptions } from './launch-options';

const { isDemo, adMode } = readLaunchOptions();
const services = createBrowserServices(isDemo ? 'demo' : 'ledger');

registerRootComponent(
  createApp({ ...services, flagSource: bundledFlagSource, AdSlot: getAdSlot(adMode) }),
);
