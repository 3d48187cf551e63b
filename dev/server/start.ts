// Runs `expo start` on the dev project. Expo CLI does not read PORT, so it is passed as --port.
import { createRequire } from 'node:module';
import path from 'node:path';

import { getServerPort } from './port.ts';

const projectDirectory = path.resolve(import.meta.dirname, '..');

// Loading the CLI in this process leaves no child to outlive it.
process.argv.splice(2, 0, 'start', projectDirectory, '--port', String(getServerPort()));
createRequire(import.meta.url)('expo/bin/cli');
