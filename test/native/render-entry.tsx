import { render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import * as appModule from '../../src/app/create-app';

const createApp = jest.spyOn(appModule, 'createApp');
const servicesByEntry = new Map();

/** Renders the app that `index.ts` registers. Each call is a new launch. */
export function renderReleaseEntry() {
  return renderEntry('../../index');
}

export function renderDevEntry() {
  return renderEntry('../../dev/index');
}

function renderEntry(modulePath: string) {
  // A module runs only once, so later launches reuse the services that the entry passed.
  const services = servicesByEntry.get(modulePath);
  const App = services ? createApp(services) : runEntry(modulePath);
  return render(<App />);
}

function runEntry(modulePath: string) {
  jest.requireActual(modulePath);
  servicesByEntry.set(modulePath, createApp.mock.lastCall[0]);
  return registerRootComponent.mock.lastCall[0];
}
