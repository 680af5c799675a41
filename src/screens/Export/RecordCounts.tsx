import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Caption } from '~/components/Caption';
import { Column } from '~/components/Column';
import type { DiaryRecords, RecordType } from '~/domain/records/recordTypes';
import { useFormatter } from '~/hooks/useFormatter';
import { useScreenLayout } from '~/hooks/useScreenLayout';
import { getText } from '~/i18n/getText';
import { SPACING } from '~/theme/metrics';

interface Props {
  types: readonly RecordType[];
  /** Null while loading. */
  records: Partial<DiaryRecords> | null;
}

/** A grid with the number of records of each of `types`. */
export function RecordCounts({ types, records }: Props) {
  const { formatInteger } = useFormatter();
  const { isNarrow, isStacked } = useScreenLayout();
  const columnCount = isStacked ? 1 : isNarrow ? 2 : 3;
  return (
    <View style={styles.grid}>
      {types.map((type) => {
        const label = getText(`exporting.recordTypes.${type}`);
        const count = records?.[type]?.length;
        const value = count === undefined ? getText('common.missingValue') : formatInteger(count);
        return (
          <Column
            key={type}
            accessible
            aria-label={getText('common.labelledValue', { label, value })}
            style={{ width: `${Math.floor(100 / columnCount)}%` }}
          >
            <AppText variant="title2" color={count ? 'onSurface' : 'onSurfaceVariant'}>
              {value}
            </AppText>
            <Caption variant="footnote">{label}</Caption>
          </Column>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
});
