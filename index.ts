import { registerRootComponent } from 'expo';

import { createApp } from './src/app/create-app';
import { excludeFromCloudBackup } from './src/device/backup-exclusion';
import { getDataDirectory } from './src/device/data-directory';
import { createDeviceServices } from './src/device/device-services';

const dataDirectory = getDataDirectory('ledger');

// A failure must not lock the user out of their records; the next launch tries again.
excludeFromCloudBackup(dataDirectory).catch(console.error);

registerRootComponent(createApp(createDeviceServices(dataDirectory)));
