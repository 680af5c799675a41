import type { TextVariant } from '~/theme/typography';

import { Caption } from '../Caption';
import { Column } from '../Column';
import { Metric } from '../Metric';

export interface Headline {
  /** Null shows a dash. */
  value: string | null;
  unit?: string;
  caption: string;
}

/** The number above a plot: the period's figure, or the inspected point's. */
export function ChartHeadline({
  value,
  unit,
  caption,
  variant,
}: Headline & { variant?: TextVariant }) {
  return (
    <Column>
      <Metric value={value} unit={unit} variant={variant} />
      <Caption>{caption}</Caption>
    </Column>
  );
}
