import { EmptyRow } from '~/components/EmptyRow';
import { getText } from '~/i18n/getText';

/** Replaces the sync controls in a build without a Firebase configuration. */
export function UnavailableRow() {
  return (
    <EmptyRow
      icon="cloud-offline-outline"
      title={getText('sync.intro.unavailableTitle')}
      message={getText('sync.intro.unavailableMessage')}
    />
  );
}
