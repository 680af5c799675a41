import { AppText } from '~/components/AppText';
import { Caption } from '~/components/Caption';
import { Card } from '~/components/Card';
import { Column } from '~/components/Column';
import { Divider } from '~/components/Divider';
import { Row } from '~/components/Row';
import { EVIDENCE_LEVELS } from '~/domain/analyzeFactor';
import { getText } from '~/i18n/getText';

import { Disclosure } from './Disclosure';
import { EvidenceBadge } from './EvidenceBadge';

const STRONGEST_FIRST = [...EVIDENCE_LEVELS].reverse();

export function MethodDisclosure() {
  return (
    <Disclosure
      icon="information-circle-outline"
      title={getText('triggers.method.title')}
      summary={getText('triggers.method.subtitle')}
    >
      <Card>
        <AppText variant="subhead">{getText('triggers.method.comparison')}</AppText>
        <AppText variant="subhead">{getText('triggers.method.sameDay')}</AppText>
        <AppText variant="subhead">{getText('triggers.method.evidence')}</AppText>
        <Divider />
        {STRONGEST_FIRST.map((level) => (
          <Column key={level} accessible gap="xxs">
            <Row>
              <EvidenceBadge level={level} />
            </Row>
            <Caption>{getText(`triggers.evidence.${level}.meaning`)}</Caption>
          </Column>
        ))}
      </Card>
    </Disclosure>
  );
}
