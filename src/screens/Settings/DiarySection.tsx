import { useNavigation } from '@react-navigation/native';

import { ListGroup } from '~/components/ListGroup';
import { ListRow } from '~/components/ListRow';
import { SectionHeader } from '~/components/SectionHeader';
import { SwitchRow } from '~/components/SwitchRow';
import { formatAmount } from '~/features/dailyLog/formatAmount';
import { usePreferences } from '~/hooks/useDiary';
import { useFormatter } from '~/hooks/useFormatter';
import { useSaveAction } from '~/hooks/useSaveAction';
import { getText, joinParts } from '~/i18n/getText';
import { updatePreferences } from '~/state/preferences';

export function DiarySection() {
  const { navigate } = useNavigation();
  const runSave = useSaveAction();
  const formatter = useFormatter();
  const { emergencyContact, sodiumTargetGrams, sodiumUnit, isStreakHidden } = usePreferences();
  return (
    <>
      <SectionHeader title={getText('settings.diary')} />
      <ListGroup>
        <ListRow
          icon="call"
          title={getText('settings.contact.title')}
          subtitle={
            emergencyContact
              ? joinParts(emergencyContact.name, emergencyContact.phoneNumber)
              : getText('settings.notSet')
          }
          onPress={() => navigate('EmergencyContact')}
        />
        <ListRow
          icon="restaurant"
          title={getText('settings.sodiumTarget.title')}
          subtitle={
            sodiumTargetGrams === null
              ? getText('settings.notSet')
              : formatAmount(sodiumTargetGrams, sodiumUnit, formatter)
          }
          onPress={() => navigate('SodiumTarget')}
        />
        <SwitchRow
          icon="leaf"
          title={getText('settings.hideStreak')}
          subtitle={getText('settings.hideStreakHint')}
          value={isStreakHidden}
          onChange={(value) =>
            runSave(({ diary }) => updatePreferences(diary, { isStreakHidden: value }))
          }
        />
      </ListGroup>
    </>
  );
}
