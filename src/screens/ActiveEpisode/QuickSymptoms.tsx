import { AppText } from '~/components/AppText';
import { EqualRow } from '~/components/EqualRow';
import { Icon } from '~/components/Icon';
import { Touchable } from '~/components/Touchable';
import type { Episode, PresetSymptom } from '~/domain/records/episode';
import { toggleEpisodeSymptom } from '~/features/episodes/episodeActions';
import { getSymptomLabel } from '~/features/episodes/getSymptomLabel';
import { useServices } from '~/hooks/useRuntime';
import { useSaveAction } from '~/hooks/useSaveAction';
import { useScreenLayout } from '~/hooks/useScreenLayout';
import { createThemedStyles } from '~/theme/appTheme';
import { RADII, SIZES, SPACING } from '~/theme/metrics';

const SYMPTOM_ROWS: PresetSymptom[][] = [
  ['vertigo', 'nausea'],
  ['ringing', 'fullness'],
];

export function QuickSymptoms({ episode }: { episode: Episode }) {
  const styles = useStyles();
  const { haptics } = useServices();
  const { isNarrow } = useScreenLayout();
  const runSave = useSaveAction();

  function toggleSymptom(symptom: PresetSymptom) {
    haptics.playSelection();
    runSave((runtime) => toggleEpisodeSymptom(runtime, episode.id, symptom));
  }

  return SYMPTOM_ROWS.map((symptoms, index) => (
    <EqualRow key={index} gap="sm">
      {symptoms.map((symptom) => {
        const isSelected = episode.symptoms.includes(symptom);
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={symptom}
            role="checkbox"
            aria-label={getSymptomLabel(symptom)}
            aria-checked={isSelected}
            onPress={() => toggleSymptom(symptom)}
            style={[styles.chip, isNarrow && styles.narrow, isSelected && styles.selected]}
          >
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              color={color}
              size={28}
            />
            <AppText variant={isNarrow ? 'title3' : 'attackLabel'} color={color}>
              {getSymptomLabel(symptom)}
            </AppText>
          </Touchable>
        );
      })}
    </EqualRow>
  ));
}

const useStyles = createThemedStyles((palette) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.attackChip,
    paddingLeft: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  narrow: { minHeight: SIZES.attackAction, paddingLeft: SPACING.sm },
  selected: { borderColor: palette.primary, backgroundColor: palette.primaryContainer },
}));
