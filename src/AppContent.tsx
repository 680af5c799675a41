import { DialogBackground } from '~/components/DialogBackground';
import { NoticeSnackbar } from '~/components/NoticeSnackbar';
import { useRuntime } from '~/hooks/useRuntime';
import { AppNavigator } from '~/navigation/AppNavigator';
import { NewerDiaryScreen } from '~/screens/NewerDiary/NewerDiaryScreen';

import { AppProviders } from './AppProviders';

export function AppContent() {
  if (useRuntime().diary.isFromNewerVersion()) return <NewerDiaryScreen />;
  return (
    <AppProviders>
      <DialogBackground>
        <AppNavigator />
      </DialogBackground>
      <NoticeSnackbar />
    </AppProviders>
  );
}
