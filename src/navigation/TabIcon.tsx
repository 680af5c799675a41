import { View } from 'react-native';

import { Icon, type IconName } from '~/components/Icon';
import { createThemedStyles } from '~/theme/appTheme';
import { RADII } from '~/theme/metrics';

export const TAB_ICON_FRAME = { width: 56, height: 32 };

export function TabIcon({ name, isFocused }: { name: IconName; isFocused: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isFocused && styles.focused]}>
      <Icon name={name} size={23} color={isFocused ? 'primary' : 'onSurfaceVariant'} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: {
    ...TAB_ICON_FRAME,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
  },
  focused: { backgroundColor: palette.primaryContainer },
}));
