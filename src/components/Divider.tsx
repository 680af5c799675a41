import { View } from 'react-native';

import { createThemedStyles } from '~/theme/appTheme';

export function Divider({ inset = 0 }: { inset?: number }) {
  return <View style={[useStyles().divider, { marginLeft: inset }]} />;
}

const useStyles = createThemedStyles((palette) => ({
  divider: { height: 1, backgroundColor: palette.divider },
}));
