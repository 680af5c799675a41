import { StyleSheet } from 'react-native';

import { AppText } from '~/components/AppText';
import { getElapsedMs } from '~/domain/episodes';
import type { Instant } from '~/domain/instant';
import { useClockValue } from '~/hooks/useClockValue';
import { useMeasuredWidth } from '~/hooks/useMeasuredWidth';
import { formatDuration, formatStopwatch } from '~/i18n/formatDuration';
import { getText } from '~/i18n/getText';

const MS_PER_SECOND = 1000;

/** The average width of a character of `h:mm:ss`, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.57;
const LINE_HEIGHT_RATIO = 1.15;

/** The running timer. It is the only component that re-renders each second. */
export function ElapsedTime({ startAt, maxFontSize }: { startAt: Instant; maxFontSize: number }) {
  const { width, onLayout } = useMeasuredWidth();
  const elapsedSeconds = useClockValue(
    (clock) => Math.floor(getElapsedMs(startAt, clock.getNowMs()) / MS_PER_SECOND),
    MS_PER_SECOND,
  );
  const elapsedMs = elapsedSeconds * MS_PER_SECOND;
  const text = formatStopwatch(elapsedMs);
  const fontSize = Math.min(maxFontSize, width / (text.length * CHARACTER_WIDTH_RATIO));
  return (
    <AppText
      role="timer"
      aria-label={getText('episodes.elapsed', { duration: formatDuration(elapsedMs) })}
      variant="timer"
      align="center"
      onLayout={onLayout}
      style={[styles.digits, { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }]}
    >
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
