import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '../src/app/create-app';
import { getDataDirectory } from '../src/device/data-directory';
import { createDeviceServices } from '../src/device/device-services';
import { getAdSlot } from './ad-slots';
import { createBrowserServices } from './browser/browser-services';
import { withDemoLedger } from './demo-services';
import { bundledFlagSource } from './flags/bundled-flag-source';
import { readLaunchOptions } from './launch-options';

const { isDemo, adMode } = readLaunchOptions();
const dataDirectoryName = isDemo ? 'demo' : 'ledger';
const platformServices =
  Platform.OS === 'web'
    ? createBrowserServices(dataDirectoryName)
    : createDeviceServices(getDataDirectory(dataDirectoryName));
const services = isDemo ? withDemoLedger(platformServices) : platformServices;

registerRootComponent(
  createApp({ ...services, flagSource: bundledFlagSource, AdSlot: getAdSlot(adMode) }),
);
