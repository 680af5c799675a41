import { Button } from '~/components/Button';
import { Caption } from '~/components/Caption';
import { Column } from '~/components/Column';
import { FittedText } from '~/components/FittedText';
import { Row } from '~/components/Row';
import type { DoseRowModel } from '~/features/medications/describeDose';
import { logDose } from '~/features/medications/logDose';
import { useSaveAction } from '~/hooks/useSaveAction';
import { getText, joinParts } from '~/i18n/getText';

export function DueDoseRow({ row: { dose, timeText } }: { row: DoseRowModel }) {
  const runSave = useSaveAction();
  return (
    <Row isWrapping canStack>
      <Column isFlexible>
        <FittedText variant="headline">{dose.name}</FittedText>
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
