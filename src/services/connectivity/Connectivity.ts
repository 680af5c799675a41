export interface Connectivity {
  isOnline(): boolean;
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
}
