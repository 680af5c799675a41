import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '~/components/Button';
import { Screen } from '~/components/Screen';
import { useRangeSelection } from '~/features/insights/useRangeSelection';
import { getText } from '~/i18n/getText';

import { EarsPane } from './EarsPane';
import { EpisodesPane } from './EpisodesPane';
import { PaneTabs, type Pane } from './PaneTabs';
import { TriggersPane } from './TriggersPane';

export function InsightsScreen() {
  const navigation = useNavigation();
  const [pane, setPane] = useState<Pane>('episodes');
  const episodeRange = useRangeSelection(90);
  const earRange = useRangeSelection(30);
  return (
    <Screen
      isWide
      title={getText('common.tabs.insights')}
      headerAccessory={
        <Button
          tone="tonal"
          shape="pill"
          icon="share-outline"
          label={getText('insights.export')}
          onPress={() => navigation.navigate('Export')}
        />
      }
    >
      <PaneTabs value={pane} onChange={setPane} />
      {pane === 'episodes' && <EpisodesPane rangeSelection={episodeRange} />}
      {pane === 'ears' && <EarsPane rangeSelection={earRange} />}
      {pane === 'triggers' && <TriggersPane />}
    </Screen>
  );
}
