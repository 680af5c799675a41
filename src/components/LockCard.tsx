import { useNavigation } from '@react-navigation/native';

import { getText } from '~/i18n/getText';

import { AppText } from './AppText';
import { Badge } from './Badge';
import { Button } from './Button';
import { Caption } from './Caption';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';

interface Props {
  icon: IconName;
  title: string;
  message: string;
}

/** Replaces a paid feature on the free tier, and opens the paywall. */
export function LockCard({ icon, title, message }: Props) {
  const navigation = useNavigation();
  return (
    <Card>
      <Row isSpread>
        <IconTile name={icon} />
        <Badge tone="neutral" icon="lock-closed" label={getText('common.pro')} />
      </Row>
      <AppText role="heading" variant="title2">
        {title}
      </AppText>
      <Caption>{message}</Caption>
      <Button label={getText('common.seePro')} onPress={() => navigation.navigate('Paywall')} />
    </Card>
  );
}
