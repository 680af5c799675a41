import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { usePalette } from '~/theme/appTheme';

import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface Props extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'iconColor'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the control, so the switch inside it only shows the state. */
export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: Props) {
  const palette = usePalette();
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={value}
      accessibilityHint={rowProps.subtitle}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...rowProps}
        accessory={
          <View aria-hidden style={styles.indicator}>
            <Switch value={value} color={palette.primary} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
