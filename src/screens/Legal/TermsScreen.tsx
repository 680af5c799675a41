import { Screen } from '~/components/Screen';
import { getText } from '~/i18n/getText';

import { LegalSection } from './LegalSection';

const SECTIONS = [
  { key: 'medical', icon: 'medkit' },
  { key: 'reminders', icon: 'alarm' },
  { key: 'subscription', icon: 'sunny' },
  { key: 'lapse', icon: 'hourglass' },
  { key: 'ownership', icon: 'book' },
  { key: 'warranty', icon: 'document-text' },
] as const;

export function TermsScreen() {
  return (
    <Screen
      title={getText('legal.terms.title')}
      subtitle={getText('legal.terms.summary')}
      back={{ label: getText('common.back') }}
    >
      {SECTIONS.map(({ key, icon }) => (
        <LegalSection
          key={key}
          icon={icon}
          title={getText(`legal.terms.sections.${key}.title`)}
          body={getText(`legal.terms.sections.${key}.body`)}
        />
      ))}
    </Screen>
  );
}
