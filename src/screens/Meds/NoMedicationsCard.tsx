import { AppText } from '~/components/AppText';
import { Button } from '~/components/Button';
import { Caption } from '~/components/Caption';
import { Card } from '~/components/Card';
import { IconTile } from '~/components/IconTile';
import { getText } from '~/i18n/getText';

export function NoMedicationsCard({ onAdd }: { onAdd: () => void }) {
  return (
    <Card>
      <IconTile name="medkit" />
      <AppText role="heading" variant="title2">
        {getText('medications.empty.title')}
      </AppText>
      <Caption>{getText('medications.empty.message')}</Caption>
      <Button label={getText('medications.add')} onPress={onAdd} />
    </Card>
  );
}
