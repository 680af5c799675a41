import { View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Touchable } from '~/components/Touchable';
import { getText } from '~/i18n/getText';
import { createThemedStyles } from '~/theme/appTheme';
import { RADII, SPACING } from '~/theme/metrics';

const PANES = ['episodes', 'ears', 'triggers'] as const;

export type Pane = (typeof PANES)[number];

export function PaneTabs({ value, onChange }: { value: Pane; onChange: (pane: Pane) => void }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.list}>
      {PANES.map((pane) => {
        const isSelected = pane === value;
        return (
          <Touchable
            key={pane}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(pane)}
            style={styles.tab}
          >
            <AppText
              variant="gridValue"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'primary' : 'onSurfaceVariant'}
            >
              {getText(`insights.panes.${pane}`)}
            </AppText>
            {isSelected && <View style={styles.indicator} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  list: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: palette.divider },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  indicator: {
    position: 'absolute',
    right: SPACING.md,
    bottom: -2,
    left: SPACING.md,
    height: 3,
    borderRadius: RADII.full,
    backgroundColor: palette.primary,
  },
}));
