import { StyleSheet } from 'react-native';

import { Button } from '~/components/Button';
import { Column } from '~/components/Column';
import { EqualRow } from '~/components/EqualRow';
import { getText } from '~/i18n/getText';
import { SPACING } from '~/theme/metrics';

const ROWS = [
  ['lastEpisode', 'episodeCount'],
  ['averageSleep', 'compareMonths'],
] as const;

/** A suggestion fills the field without sending, so a stray tap never uses a free question. */
export function Suggestions({ onSelect }: { onSelect: (question: string) => void }) {
  return (
    <Column gap="xs">
      {ROWS.map((names) => (
        <EqualRow key={names[0]}>
          {names.map((name) => (
            <Button
              key={name}
              tone="tonal"
              shape="pill"
              label={getText(`ask.suggestions.${name}.label`)}
              onPress={() => onSelect(getText(`ask.suggestions.${name}.question`))}
              style={styles.suggestion}
            />
          ))}
        </EqualRow>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ suggestion: { flexGrow: 1, paddingHorizontal: SPACING.xs } });
