import type { PressureTrend } from '~/domain/pressure';
import type { UnitSystem } from '~/domain/records/preferences';
import type { Formatter } from '~/i18n/createFormatter';
import { getText } from '~/i18n/getText';

const HPA_PER_INHG = 33.8639;
const KM_PER_MILE = 1.609344;

export interface WeatherFormat {
  formatter: Formatter;
  units: UnitSystem;
}

/** Formats whole hectopascals, without the unit. */
export function formatHectopascals(pressureHpa: number, formatter: Formatter): string {
  return formatter.formatNumber(pressureHpa, 0);
}

/** Returns the inHg value that imperial units add beside hPa, or null for metric units. */
export function formatImperialPressure(pressureHpa: number, { formatter, units }: WeatherFormat) {
  if (units === 'metric') return null;
  return getText('weather.inHgValue', {
    value: formatter.formatNumber(pressureHpa / HPA_PER_INHG, 2),
  });
}

export function formatHumidity(humidityPct: number): string {
  return getText('weather.percentValue', { value: Math.round(humidityPct) });
}

export function formatWind(windKmh: number, units: UnitSystem): string {
  return units === 'metric'
    ? getText('weather.kmhValue', { value: Math.round(windKmh) })
    : getText('weather.mphValue', { value: Math.round(windKmh / KM_PER_MILE) });
}

export function formatTrend({ direction, changeHpa }: PressureTrend, formatter: Formatter): string {
  return getText(`weather.trends.${direction}`, {
    change: formatter.formatNumber(Math.abs(changeHpa)),
  });
}
