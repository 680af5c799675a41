import Slider from '@react-native-community/slider';
import { clamp, range } from 'es-toolkit/math';
import { StyleSheet, View } from 'react-native';

import { useServices } from '~/hooks/useRuntime';
import { getText } from '~/i18n/getText';
import { usePalette } from '~/theme/appTheme';
import { SIZES } from '~/theme/metrics';
import type { ColorRole } from '~/theme/palettes';

import { Caption } from '../Caption';
import { Column } from '../Column';
import { IconButton } from '../IconButton';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';

const THUMB_SIZE = 30;

interface Props {
  label: string;
  /** Null until the user rates. */
  value: number | null;
  min: number;
  max: number;
  minLabel: string;
  maxLabel: string;
  color: ColorRole;
  onChange: (value: number) => void;
}

/** An integer slider, with step buttons for users who cannot drag precisely. */
export function RatingSlider(props: Props) {
  const { label, value, min, max, minLabel, maxLabel, color, onChange } = props;
  const palette = usePalette();
  const { haptics } = useServices();

  function changeValue(nextValue: number) {
    const rating = clamp(Math.round(nextValue), min, max);
    if (rating === value) return;
    haptics.playSelection();
    onChange(rating);
  }

  return (
    <Column gap="xxs">
      <Row gap="xxs">
        <IconButton
          icon="remove"
          accessibilityLabel={getText('common.decrease', { label })}
          onPress={() => changeValue((value ?? min) - 1)}
        />
        <View style={styles.sliderArea}>
          {/* The native track has a fixed thickness, so a thicker one is drawn behind it. */}
          <View style={styles.track}>
            <ProgressBar fraction={((value ?? min) - min) / (max - min)} color={color} />
          </View>
          <Slider
            accessibilityLabel={label}
            accessibilityUnits={getText('common.outOf', { max })}
            accessibilityIncrements={range(max + 1).map(String)}
            value={value ?? min}
            minimumValue={min}
            maximumValue={max}
            step={1}
            tapToSeek
            thumbSize={THUMB_SIZE}
            thumbTintColor={palette[value === null ? 'baseline' : color]}
            minimumTrackTintColor="transparent"
            maximumTrackTintColor="transparent"
            onValueChange={changeValue}
            onSlidingComplete={changeValue}
            style={styles.slider}
          />
        </View>
        <IconButton
          icon="add"
          accessibilityLabel={getText('common.increase', { label })}
          onPress={() => changeValue(value === null ? min : value + 1)}
        />
      </Row>
      <Row isSpread aria-hidden>
        <Caption variant="footnote" style={styles.endLabel}>
          {minLabel}
        </Caption>
        <Caption variant="footnote" style={styles.endLabel}>
          {maxLabel}
        </Caption>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  sliderArea: { flex: 1, justifyContent: 'center' },
  track: { position: 'absolute', left: THUMB_SIZE / 4, right: THUMB_SIZE / 4 },
  slider: { height: SIZES.touchTarget },
  endLabel: { minWidth: SIZES.touchTarget, textAlign: 'center' },
});
