import { useNavigation } from '@react-navigation/native';
import { orderBy } from 'es-toolkit/array';

import { EmptyRow } from '~/components/EmptyRow';
import { IconButton } from '~/components/IconButton';
import { ListGroup } from '~/components/ListGroup';
import { ListScreen } from '~/components/ListScreen';
import { SectionHeader } from '~/components/SectionHeader';
import { TreatmentRow } from '~/features/treatments/TreatmentRow';
import { useRecords } from '~/hooks/useDiary';
import { useFormatter } from '~/hooks/useFormatter';
import { getText } from '~/i18n/getText';

import { TreatmentTimeline } from './TreatmentTimeline';

export function TreatmentsScreen() {
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const treatments = useRecords('treatments');
  const addTreatment = () => navigation.navigate('TreatmentForm', {});
  return (
    <ListScreen
      back={{ label: getText('common.back') }}
      title={getText('treatments.title')}
      headerAccessory={
        <IconButton
          icon="add"
          accessibilityLabel={getText('treatments.add')}
          onPress={addTreatment}
        />
      }
      items={orderBy(treatments, ['date'], ['desc'])}
      getItemKey={({ id }) => id}
      renderItem={(treatment) => (
        <ListGroup>
          <TreatmentRow
            treatment={treatment}
            dateText={formatDate(treatment.date, 'shortWithYear')}
          />
        </ListGroup>
      )}
      emptyState={
        <EmptyRow
          icon="bandage-outline"
          title={getText('common.noEntries')}
          message={getText('treatments.empty')}
          actionLabel={getText('common.add')}
          onPress={addTreatment}
        />
      }
    >
      <TreatmentTimeline />
      {treatments.length > 0 && <SectionHeader title={getText('treatments.allTreatments')} />}
    </ListScreen>
  );
}
