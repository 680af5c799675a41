export function useExportCleanup(): void {}
