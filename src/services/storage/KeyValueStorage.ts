/**
 * Synchronous string storage, divided into partitions that load independently. A write is durable
 * when it returns, and throws when it fails.
 */
export interface KeyValueStorage {
  getString(partition: string, key: string): string | undefined;
  setString(partition: string, key: string, value: string): void;
  removeKey(partition: string, key: string): void;
  listKeys(partition: string): string[];
  listPartitions(): string[];
  clearAll(): void;
}
