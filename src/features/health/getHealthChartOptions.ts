import type { IconName } from '~/components/Icon';
import { AMOUNT_UNITS } from '~/domain/amountUnits';
import type { HealthType } from '~/domain/records/healthSample';
import type { SodiumUnit } from '~/domain/records/preferences';
import { getUnitLabel } from '~/features/dailyLog/formatAmount';
import { getText } from '~/i18n/getText';
import type { ColorRole } from '~/theme/palettes';

interface ChartOptions {
  icon: IconName;
  color: ColorRole;
  /** Totals are bars, and means are lines. */
  mark: 'bars' | 'line';
  unit: string;
  /** Converts a stored value to `unit`. */
  factor: number;
  fractionDigits: number;
  minSpan: number;
}

const TOTAL = { mark: 'bars', factor: 1, fractionDigits: 0, minSpan: 2 } as const;
const MEAN = { mark: 'line', factor: 1, fractionDigits: 0, minSpan: 20 } as const;

export function getHealthChartOptions(type: HealthType, sodiumUnit: SodiumUnit): ChartOptions {
  switch (type) {
    case 'steps':
      return { ...TOTAL, icon: 'footsteps', color: 'success', unit: getText('health.units.steps') };
    case 'sleep':
      return {
        ...TOTAL,
        icon: 'moon',
        color: 'primary',
        unit: getUnitLabel('hours'),
        fractionDigits: 1,
      };
    case 'heartRate':
      return { ...MEAN, icon: 'heart', color: 'ringing', unit: getText('health.units.bpm') };
    case 'hrv':
      return { ...MEAN, icon: 'pulse', color: 'ringing', unit: getText('health.units.ms') };
    case 'noise':
      return { ...MEAN, icon: 'volume-high', color: 'fullness', unit: getText('health.units.dB') };
    case 'bpSys':
    case 'bpDia':
      return {
        ...MEAN,
        icon: 'speedometer',
        color: 'pressure',
        unit: getText('health.units.mmHg'),
      };
    case 'sodium':
      return {
        ...TOTAL,
        ...AMOUNT_UNITS[sodiumUnit],
        icon: 'restaurant',
        color: 'fullness',
        unit: getUnitLabel(sodiumUnit),
      };
    case 'caffeine':
      return { ...TOTAL, icon: 'cafe', color: 'muffled', unit: getUnitLabel('milligrams') };
  }
}
