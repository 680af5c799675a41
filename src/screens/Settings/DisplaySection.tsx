import { AppText } from '~/components/AppText';
import { Card } from '~/components/Card';
import { SectionHeader } from '~/components/SectionHeader';
import { SegmentedControl } from '~/components/SegmentedControl';
import { UNIT_SYSTEMS } from '~/domain/records/preferences';
import { APPEARANCES, appearanceValue } from '~/features/settings/appearance';
import { useDeviceValue, usePreferences } from '~/hooks/useDiary';
import { useSaveAction } from '~/hooks/useSaveAction';
import { getText } from '~/i18n/getText';
import { updatePreferences } from '~/state/preferences';

export function DisplaySection() {
  const runSave = useSaveAction();
  return (
    <>
      <SectionHeader title={getText('settings.display')} />
      <Card>
        <AppText variant="headline">{getText('settings.appearance')}</AppText>
        <SegmentedControl
          accessibilityLabel={getText('settings.appearance')}
          segments={APPEARANCES.map((value) => ({
            value,
            label: getText(`settings.appearances.${value}`),
          }))}
          value={useDeviceValue(appearanceValue)}
          onChange={(value) => runSave(({ diary }) => diary.setDeviceValue(appearanceValue, value))}
        />
        <AppText variant="headline">{getText('settings.units')}</AppText>
        <SegmentedControl
          accessibilityLabel={getText('settings.units')}
          segments={UNIT_SYSTEMS.map((value) => ({
            value,
            label: getText(`settings.unitSystems.${value}`),
            description: getText(`settings.unitExamples.${value}`),
          }))}
          value={usePreferences().units}
          onChange={(units) => runSave(({ diary }) => updatePreferences(diary, { units }))}
        />
      </Card>
    </>
  );
}
