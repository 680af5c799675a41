/** One way in which the operating system hands links to the app. */
export interface LinkFeed {
  getLaunchUrl(): Promise<string | null>;
  subscribeToUrls(listener: (url: string) => void): () => void;
}
