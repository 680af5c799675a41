import { AppText } from '~/components/AppText';
import { AttackButton } from '~/components/AttackButton';
import { Column } from '~/components/Column';
import { describeLastRescueDose, logRescueDose } from '~/features/medications/unscheduledDoses';
import { useSaveAction } from '~/hooks/useSaveAction';
import { useViewModel } from '~/hooks/useViewModel';
import { getText } from '~/i18n/getText';

/** Shows the time of the last dose, which is easy to forget during an attack. */
export function RescueDoseButton() {
  const runSave = useSaveAction();
  const lastDoseText = useViewModel(describeLastRescueDose);
  return (
    <Column gap="xs">
      {lastDoseText && (
        <AppText aria-live="polite" variant="title3" color="primary" align="center">
          {lastDoseText}
        </AppText>
      )}
      <AttackButton
        icon="medkit"
        label={getText('medications.rescue.button')}
        onPress={() => runSave(logRescueDose)}
      />
    </Column>
  );
}
