import { Badge } from '~/components/Badge';
import { getText } from '~/i18n/getText';

export function PrefillBadge() {
  return <Badge icon="heart" label={getText('health.prefillBadge')} />;
}
