import { Platform } from 'react-native';

export interface LaunchOptions {
  /** Opens the demo ledger, which has its own database and files. */
  isDemo: boolean;
  adMode: string | undefined;
}

/** Reads the page's query string, then the environment: a phone has only the latter. */
export function readLaunchOptions(): LaunchOptions {
  const query = new URLSearchParams(Platform.OS === 'web' ? location.search : '');
  return {
    isDemo: query.has('demo') || process.env.EXPO_PUBLIC_DEMO === '1',
    adMode: query.get('ads') ?? process.env.EXPO_PUBLIC_ADS,
  };
}
