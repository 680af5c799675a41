import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '~/theme/metrics';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hasChevron?: boolean;
  onPress: () => void;
}

export function BackButton({ label, hasChevron = true, onPress }: Props) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      {hasChevron && <Icon name="chevron-back" color="primary" size={22} />}
      <AppText weight="medium" color="primary" style={!hasChevron && styles.inset}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    minWidth: SIZES.touchTarget,
    paddingRight: SPACING.md,
  },
  inset: { marginLeft: SPACING.xxs },
});
