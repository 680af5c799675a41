import { Fragment } from 'react';

import { AppText } from '~/components/AppText';
import { Caption } from '~/components/Caption';
import { Card } from '~/components/Card';
import { Divider } from '~/components/Divider';
import { Row } from '~/components/Row';

interface Props {
  title: string;
  rows: [label: string, value: string][];
}

export function ArticleTable({ title, rows }: Props) {
  return (
    <Card>
      <Caption weight="semibold">{title}</Caption>
      {rows.map(([label, value]) => (
        <Fragment key={label}>
          <Divider />
          <Row accessible isSpread canStack gap="xxs">
            <AppText>{label}</AppText>
            <AppText weight="semibold">{value}</AppText>
          </Row>
        </Fragment>
      ))}
    </Card>
  );
}
