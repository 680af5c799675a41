import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { getText } from '~/i18n/getText';
import { SPACING } from '~/theme/metrics';

import { Caption } from '../Caption';
import { Card } from '../Card';
import { CardHeader } from '../CardHeader';
import { Column } from '../Column';
import type { IconName } from '../Icon';
import { Metric } from '../Metric';
import { Row } from '../Row';
import { RatingSlider } from './RatingSlider';

interface Props extends ComponentProps<typeof RatingSlider> {
  title: string;
  caption?: string;
  icon?: IconName;
}

export function RatingCard({ title, caption, icon, ...sliderProps }: Props) {
  const { value, max, color } = sliderProps;
  return (
    <Card style={styles.card}>
      <Row isSpread gap="xxs">
        <Column style={styles.heading}>
          <CardHeader title={title} icon={icon} color={icon ? color : 'onSurface'} />
          {!!caption && <Caption>{caption}</Caption>}
        </Column>
        <Metric value={value} unit={getText('common.outOf', { max })} />
      </Row>
      <RatingSlider {...sliderProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  heading: { flexShrink: 1 },
});
