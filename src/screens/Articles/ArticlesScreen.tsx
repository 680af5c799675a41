import { Screen } from '~/components/Screen';
import { TwoColumns } from '~/components/TwoColumns';
import { getText } from '~/i18n/getText';

import { TopicSection } from './TopicSection';

export function ArticlesScreen() {
  return (
    <Screen
      title={getText('more.articles')}
      subtitle={getText('articles.subtitle')}
      back={{ label: getText('common.tabs.more') }}
      isWide
    >
      <TwoColumns
        first={<TopicSection topic="basics" />}
        second={
          <>
            <TopicSection topic="dailyLife" />
            <TopicSection topic="care" />
          </>
        }
      />
    </Screen>
  );
}
