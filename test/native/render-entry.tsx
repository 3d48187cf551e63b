import { render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

/** Renders the app that `index.ts` registers. A module runs once, so call this once a test file. */
export function renderReleaseEntry() {
  return renderEntry('../../index');
}

export function renderDevEntry() {
  return renderEntry('../../dev/index');
}

function renderEntry(modulePath: string) {
  jest.requireActual(modulePath);
  const [App] = registerRootComponent.mock.lastCall;
  return render(<App />);
}
