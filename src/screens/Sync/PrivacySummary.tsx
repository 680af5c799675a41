import { ListGroup } from '~/components/ListGroup';
import { ListRow } from '~/components/ListRow';
import { SectionHeader } from '~/components/SectionHeader';
import { getText } from '~/i18n/getText';

const TOPICS = [
  { topic: 'account', icon: 'person' },
  { topic: 'encryption', icon: 'lock-closed' },
  { topic: 'metadata', icon: 'eye' },
] as const;

export function PrivacySummary() {
  return (
    <>
      <SectionHeader title={getText('sync.privacy.title')} />
      <ListGroup>
        {TOPICS.map(({ topic, icon }) => (
          <ListRow
            key={topic}
            icon={icon}
            title={getText(`sync.privacy.${topic}Title`)}
            subtitle={getText(`sync.privacy.${topic}Message`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
