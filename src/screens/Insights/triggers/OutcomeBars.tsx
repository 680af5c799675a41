import type { GroupCount } from '~/features/triggers/describeTriggerResult';
import type { ColorRole } from '~/theme/palettes';

import { LabelledBar } from './LabelledBar';

interface Props {
  bucket: GroupCount;
  other: GroupCount;
  /** Null draws the bucket in a neutral colour. */
  accentColor: ColorRole | null;
}

/** Both bars share a scale of 0 to 100% of days. */
export function OutcomeBars({ bucket, other, accentColor }: Props) {
  return (
    <>
      <LabelledBar
        label={bucket.label}
        value={bucket.text}
        fraction={bucket.outcomeRate}
        color={accentColor ?? 'onSurfaceVariant'}
      />
      <LabelledBar
        label={other.label}
        value={other.text}
        fraction={other.outcomeRate}
        color="baseline"
      />
    </>
  );
}
