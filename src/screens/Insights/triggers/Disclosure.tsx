import { useState, type ReactNode } from 'react';

import { AppText } from '~/components/AppText';
import { Caption } from '~/components/Caption';
import { Column } from '~/components/Column';
import { Icon, type IconName } from '~/components/Icon';
import { Touchable } from '~/components/Touchable';
import { useScreenLayout } from '~/hooks/useScreenLayout';
import { createThemedStyles } from '~/theme/appTheme';
import { RADII, SPACING } from '~/theme/metrics';

interface Props {
  icon: IconName;
  title: string;
  summary: string;
  children: ReactNode;
}

/** An outlined row that expands to show `children` below it. */
export function Disclosure({ icon, title, summary, children }: Props) {
  const styles = useStyles();
  const { isStacked } = useScreenLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        {!isStacked && <Icon name={icon} size={24} />}
        <Column isFlexible>
          <AppText variant="headline">{title}</AppText>
          <Caption>{summary}</Caption>
        </Column>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="primary" />
      </Touchable>
      {isExpanded && children}
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.button,
    borderWidth: 1.5,
    borderColor: palette.divider,
  },
}));
