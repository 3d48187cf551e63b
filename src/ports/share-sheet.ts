/** Both methods also resolve when the user cancels: the platforms do not report the difference. */
export interface ShareSheet {
  /** `path` is relative to the data directory; its extension determines the media type. */
  shareFile(path: string): Promise<void>;
  shareText(text: string): Promise<void>;
}
