import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';

import { ListGroup } from '~/components/ListGroup';
import { ListRow } from '~/components/ListRow';
import { SectionHeader } from '~/components/SectionHeader';
import { loadMedicationList, type MedicationRowModel } from '~/features/medications/medicationList';
import { useViewModel } from '~/hooks/useViewModel';
import { getText } from '~/i18n/getText';

import { AsNeededRow } from './AsNeededRow';

const SECTIONS = ['scheduled', 'asNeeded', 'paused'] as const;

function getRowIcon({ medication, isReminderPaused }: MedicationRowModel) {
  if (!medication.active) return { icon: 'pause', iconColor: 'onSurfaceVariant' } as const;
  if (isReminderPaused) return { icon: 'notifications-off', iconColor: 'warning' } as const;
  return { icon: 'alarm' } as const;
}

export function MedicationSections() {
  const navigation = useNavigation();
  const rowsBySection = useViewModel(loadMedicationList);
  return SECTIONS.filter((section) => rowsBySection[section].length > 0).map((section) => (
    <Fragment key={section}>
      <SectionHeader title={getText(`medications.sections.${section}`)} />
      <ListGroup>
        {rowsBySection[section].map((row) => {
          const { id, name } = row.medication;
          const openForm = () => navigation.navigate('MedicationForm', { medicationId: id });
          return section === 'asNeeded' ? (
            <AsNeededRow key={id} row={row} onPress={openForm} />
          ) : (
            <ListRow
              key={id}
              {...getRowIcon(row)}
              title={name}
              subtitle={row.detail}
              onPress={openForm}
            />
          );
        })}
      </ListGroup>
    </Fragment>
  ));
}
