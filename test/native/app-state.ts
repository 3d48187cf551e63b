const listeners = new Set();

const AppState = {
  currentState: 'active',
  addEventListener(_eventName: string, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};

export default AppState;

export function emitAppStateChange(status: 'active' | 'background') {
  for (const listener of [...listeners]) listener(status);
}
