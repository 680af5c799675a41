export function useWeatherRefresh(): void {}
