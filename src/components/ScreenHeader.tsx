import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useScreenLayout } from '~/hooks/useScreenLayout';
import { SIZES, SPACING } from '~/theme/metrics';

import { AppText } from './AppText';
import { Caption } from './Caption';
import { Column } from './Column';
import { Row } from './Row';

export interface ScreenHeaderProps {
  title: string;
  /** A line above the title. */
  overline?: string;
  subtitle?: string;
  headerAccessory?: ReactNode;
}

export function ScreenHeader({ title, overline, subtitle, headerAccessory }: ScreenHeaderProps) {
  // Beside the accessory, a narrow screen has no room for the overline.
  const { isNarrow } = useScreenLayout();
  const overlineText = !!overline && <Caption weight="medium">{overline}</Caption>;
  return (
    <Column gap="xxs">
      {isNarrow && overlineText && <Column style={styles.text}>{overlineText}</Column>}
      <Row isSpread style={styles.titleRow}>
        <Column style={styles.text}>
          {!isNarrow && overlineText}
          <AppText role="heading" variant="largeTitle">
            {title}
          </AppText>
        </Column>
        {headerAccessory}
      </Row>
      {!!subtitle && (
        <Caption variant="body" style={styles.text}>
          {subtitle}
        </Caption>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  titleRow: { minHeight: SIZES.touchTarget, alignContent: 'center' },
  text: { flexShrink: 1, paddingLeft: SPACING.xxs },
});
