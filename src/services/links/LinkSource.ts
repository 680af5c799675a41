/** Delivers the links that open the app, and opens links in other apps. */
export interface LinkSource {
  /** Calls `listener` with the launch link, once, and with each later link. */
  subscribeToLinks(listener: (url: string) => void): () => void;
  /** Rejects if no app can open `url`. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}
