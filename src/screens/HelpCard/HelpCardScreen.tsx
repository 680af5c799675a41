import { ThemeScope } from '~/components/ThemeScope';

import { HelpCard } from './HelpCard';

export function HelpCardScreen() {
  return (
    <ThemeScope paletteName="attack">
      <HelpCard />
    </ThemeScope>
  );
}
