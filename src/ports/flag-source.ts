export interface FlagSource {
  /** Resolves to JSON of the form `{"features":{"ads_enabled":{"defaultValue":true}}}`. */
  fetchFlags(): Promise<unknown>;
}
