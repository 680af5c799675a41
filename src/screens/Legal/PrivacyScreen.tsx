import { Screen } from '~/components/Screen';
import { getText } from '~/i18n/getText';

import { LegalSection } from './LegalSection';

const SECTIONS = [
  { key: 'stored', icon: 'phone-portrait' },
  { key: 'health', icon: 'heart' },
  { key: 'location', icon: 'location' },
  { key: 'reminders', icon: 'notifications' },
  { key: 'exports', icon: 'share' },
  { key: 'phoneBackups', icon: 'swap-horizontal' },
  { key: 'sync', icon: 'cloud' },
  { key: 'server', icon: 'eye' },
  { key: 'purchases', icon: 'card' },
  { key: 'deletion', icon: 'trash' },
] as const;

export function PrivacyScreen() {
  return (
    <Screen
      title={getText('legal.privacy.title')}
      subtitle={getText('legal.privacy.summary')}
      back={{ label: getText('common.back') }}
    >
      {SECTIONS.map(({ key, icon }) => (
        <LegalSection
          key={key}
          icon={icon}
          title={getText(`legal.privacy.sections.${key}.title`)}
          body={getText(`legal.privacy.sections.${key}.body`)}
        />
      ))}
    </Screen>
  );
}
