import { useNavigation } from '@react-navigation/native';

import { ListGroup } from '~/components/ListGroup';
import { ListRow } from '~/components/ListRow';
import { SectionHeader } from '~/components/SectionHeader';
import { useLastBackupText } from '~/features/backup/useLastBackupText';
import { getText } from '~/i18n/getText';

export function BackupSection() {
  const { navigate } = useNavigation();
  return (
    <>
      <SectionHeader title={getText('backup.title')} />
      <ListGroup>
        <ListRow
          icon="shield-checkmark"
          title={getText('backup.settingsRow')}
          subtitle={useLastBackupText()}
          onPress={() => navigate('Backup')}
        />
      </ListGroup>
    </>
  );
}
