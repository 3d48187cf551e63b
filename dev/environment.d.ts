declare global {
  namespace NodeJS {
    interface ProcessEnv {
      CHROMIUM_PATH?: string;
      EXPO_PUBLIC_ADS?: string;
      EXPO_PUBLIC_DEMO?: string;
      PORT?: string;
    }
  }
}

export {};
