import { Button } from '~/components/Button';
import { Caption } from '~/components/Caption';
import { Column } from '~/components/Column';
import { Row } from '~/components/Row';
import type { DoseRowModel } from '~/features/medications/describeDose';
import { logDose } from '~/features/medications/logDose';
import { MedicationName } from '~/features/medications/MedicationName';
import { useSaveAction } from '~/hooks/useSaveAction';
import { getText, joinParts } from '~/i18n/getText';

export function DueDoseRow({ row: { dose, timeText } }: { row: DoseRowModel }) {
  const runSave = useSaveAction();
  return (
    <Row isWrapping canStack>
      <Column isFlexible>
        <MedicationName name={dose.name} />
        <Caption>{joinParts(dose.dose, getText('medications.dueAt', { time: timeText }))}</Caption>
      </Column>
      <Button
        tone="tonal"
        shape="pill"
        icon="checkmark-sharp"
        label={getText('medications.take')}
        accessibilityLabel={getText('medications.takeDose', { name: dose.name, time: timeText })}
        onPress={() => runSave((runtime) => logDose(runtime, dose, 'taken'))}
      />
    </Row>
  );
}
