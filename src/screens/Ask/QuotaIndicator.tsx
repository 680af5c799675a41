import { range } from 'es-toolkit/math';
import { StyleSheet } from 'react-native';

import { AppText } from '~/components/AppText';
import { Icon } from '~/components/Icon';
import { Row } from '~/components/Row';
import type { QuestionQuota } from '~/features/ask/questionQuota';
import { getText } from '~/i18n/getText';
import { SPACING } from '~/theme/metrics';

export function QuotaIndicator({ quota }: { quota: QuestionQuota }) {
  return (
    <Row canStack style={styles.indicator}>
      <Row gap="xxs">
        {range(quota.maxCount).map((index) =>
          index < quota.remainingCount ? (
            <Icon key={index} name="ellipse" color="primary" size={14} />
          ) : (
            <Icon key={index} name="ellipse-outline" size={14} />
          ),
        )}
      </Row>
      <AppText variant="subhead" weight="semibold" style={styles.label}>
        {getText('ask.quota.long', { ...quota })}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  indicator: { paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1 },
});
