import { StyleSheet } from 'react-native';

import { AppText } from '~/components/AppText';
import { Icon } from '~/components/Icon';
import { Touchable } from '~/components/Touchable';
import { SPACING } from '~/theme/metrics';

interface Props {
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

export function CheckboxRow({ label, isChecked, onPress }: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.row}
    >
      <AppText weight="medium" style={styles.label}>
        {label}
      </AppText>
      <Icon name={isChecked ? 'checkbox' : 'square-outline'} color="primary" size={28} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginVertical: -SPACING.xs },
  label: { flex: 1 },
});
