import { AppText } from '~/components/AppText';
import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import type { IconName } from '~/components/Icon';

interface Props {
  icon: IconName;
  title: string;
  body: string;
}

export function LegalSection({ icon, title, body }: Props) {
  return (
    <Card>
      <CardHeader icon={icon} title={title} />
      <AppText>{body}</AppText>
    </Card>
  );
}
