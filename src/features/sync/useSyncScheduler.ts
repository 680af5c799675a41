export function useSyncScheduler(): void {}
