import type { TextVariant } from '~/theme/typography';

import { Caption } from '../Caption';
import { Metric } from '../Metric';
import { HeadlineFrame } from './HeadlineFrame';

export interface Headline {
  /** Null shows a dash. */
  value: string | null;
  unit?: string;
  caption: string;
}

interface Props extends Headline {
  isInspected: boolean;
  variant?: TextVariant;
}

/** The number above a plot: the period's figure, or the inspected point's. */
export function ChartHeadline({ value, unit, caption, isInspected, variant }: Props) {
  return (
    <HeadlineFrame isInspected={isInspected}>
      <Metric value={value} unit={unit} variant={variant} />
      <Caption>{caption}</Caption>
    </HeadlineFrame>
  );
}
