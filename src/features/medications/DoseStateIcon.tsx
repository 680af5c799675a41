import { Icon, type IconName } from '~/components/Icon';
import type { DoseState } from '~/domain/doses';
import type { ColorRole } from '~/theme/palettes';

const STATE_ICONS: Record<DoseState, { name: IconName; color: ColorRole }> = {
  taken: { name: 'checkmark-circle', color: 'success' },
  skipped: { name: 'remove-circle-outline', color: 'onSurfaceVariant' },
  upcoming: { name: 'ellipse-outline', color: 'outline' },
  due: { name: 'time', color: 'primary' },
  overdue: { name: 'alert-circle', color: 'warning' },
};

const DOSE_ICON_SIZE = 28;

export function DoseStateIcon({
  state,
  size = DOSE_ICON_SIZE,
}: {
  state: DoseState;
  size?: number;
}) {
  return <Icon {...STATE_ICONS[state]} size={size} />;
}
