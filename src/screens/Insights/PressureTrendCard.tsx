import { countDays, type DateRange } from '~/domain/calendarDate';

import { PressureChartCard } from './PressureChartCard';
import { RecordsPreloader } from './RecordsPreloader';

const MAX_SYNCHRONOUS_LOAD_DAYS = 366;
const PRELOADED_TYPES = ['weatherSamples'] as const;

export function PressureTrendCard({ range }: { range: DateRange }) {
  const card = <PressureChartCard range={range} />;
  if (countDays(range) <= MAX_SYNCHRONOUS_LOAD_DAYS) return card;
  return <RecordsPreloader types={PRELOADED_TYPES}>{card}</RecordsPreloader>;
}
