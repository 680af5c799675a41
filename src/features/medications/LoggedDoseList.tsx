import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListGroup } from '~/components/ListGroup';
import type { DoseEvent } from '~/domain/records/doseEvent';
import { getIdDate } from '~/domain/records/recordTypes';
import { useFormatter } from '~/hooks/useFormatter';
import { useServices } from '~/hooks/useRuntime';

import { buildDoseRow } from './describeDose';
import { DoseRow } from './DoseRow';

interface Props {
  doseEvents: readonly DoseEvent[];
  /** A further row, after the doses. */
  children?: ReactNode;
}

/** A card of logged doses, each of which opens its correction form. */
export function LoggedDoseList({ doseEvents, children }: Props) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { clock } = useServices();
  return (
    <ListGroup hasIcons={false}>
      {doseEvents.map((dose) => (
        <DoseRow
          key={dose.id}
          row={buildDoseRow(dose, clock.getNowMs(), formatter)}
          onPress={() =>
            navigation.navigate('DoseForm', { date: getIdDate(dose.id), doseId: dose.id })
          }
        />
      ))}
      {children}
    </ListGroup>
  );
}
