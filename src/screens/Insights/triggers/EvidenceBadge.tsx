import type { ComponentProps } from 'react';

import { Badge } from '~/components/Badge';
import type { EvidenceLevel } from '~/domain/analyzeFactor';
import { getText } from '~/i18n/getText';

const BADGE_STYLES: Record<EvidenceLevel, Omit<ComponentProps<typeof Badge>, 'label'>> = {
  strong: { tone: 'primary', icon: 'stats-chart' },
  weak: { tone: 'warning', icon: 'stats-chart-outline' },
  none: { tone: 'neutral', icon: 'shuffle' },
};

export function EvidenceBadge({ level }: { level: EvidenceLevel }) {
  return <Badge label={getText(`triggers.evidence.${level}.label`)} {...BADGE_STYLES[level]} />;
}
