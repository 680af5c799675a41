import { useNavigation } from '@react-navigation/native';

import type { IconName } from '~/components/Icon';
import { ListRow } from '~/components/ListRow';
import type { Treatment, TreatmentKind } from '~/domain/records/treatment';
import { getText, joinParts } from '~/i18n/getText';

const ICONS: Record<TreatmentKind, IconName> = {
  medicationChange: 'medkit',
  injection: 'eyedrop',
  surgery: 'bandage',
  dietChange: 'restaurant',
};

/** Shows `treatment`, and opens its form. */
export function TreatmentRow({ treatment, dateText }: { treatment: Treatment; dateText?: string }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={ICONS[treatment.kind]}
      title={treatment.label}
      subtitle={joinParts(getText(`treatments.kinds.${treatment.kind}`), dateText)}
      onPress={() => navigation.navigate('TreatmentForm', { treatmentId: treatment.id })}
    />
  );
}
