import { Picker } from '@react-native-picker/picker';
import { View } from 'react-native';

import { getText } from '~/i18n/getText';
import { createThemedStyles, usePalette } from '~/theme/appTheme';
import { RADII, SIZES, SPACING } from '~/theme/metrics';
import { getFontStyle } from '~/theme/typography';

const PRESETS = [
  'acetazolamide',
  'betahistine',
  'cinnarizine',
  'cyclizine',
  'diazepam',
  'hydrochlorothiazide',
  'meclizine',
  'ondansetron',
  'prednisone',
  'prochlorperazine',
  'promethazine',
] as const;

interface Props {
  /** Without it, the picker returns to its prompt after each choice. */
  value?: string;
  onChange: (name: string) => void;
}

/** The platform's picker of common medication names. It never supplies a dose. */
export function PresetPicker({ value = '', onChange }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const prompt = getText('medications.form.presetPicker');
  const names = PRESETS.map((preset) => getText(`medications.presets.${preset}`));
  return (
    <View style={styles.frame}>
      <Picker
        accessibilityLabel={prompt}
        mode="dropdown"
        selectedValue={value}
        onValueChange={(name) => name && onChange(name)}
        dropdownIconColor={palette.primary}
        style={styles.picker}
        itemStyle={styles.wheelItem}
      >
        <Picker.Item label={prompt} value="" style={styles.menuItem} />
        {names.map((name) => (
          <Picker.Item key={name} label={name} value={name} style={styles.menuItem} />
        ))}
      </Picker>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: {
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: palette.primaryContainer,
  },
  picker: {
    ...getFontStyle('subhead', 'semibold'),
    minHeight: SIZES.touchTarget,
    borderWidth: 0,
    color: palette.primary,
    backgroundColor: palette.primaryContainer,
  },
  wheelItem: { color: palette.onSurface },
  menuItem: { color: palette.primary, backgroundColor: palette.primaryContainer },
}));
