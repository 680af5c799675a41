import { Fragment } from 'react';

import { ListGroup } from '~/components/ListGroup';
import { SectionHeader } from '~/components/SectionHeader';
import { loadMedicationList } from '~/features/medications/medicationList';
import { useViewModel } from '~/hooks/useViewModel';
import { getText } from '~/i18n/getText';

import { MedicationRow } from './MedicationRow';

const SECTIONS = ['scheduled', 'asNeeded', 'paused'] as const;

export function MedicationSections() {
  const rowsBySection = useViewModel(loadMedicationList);
  return SECTIONS.filter((section) => rowsBySection[section].length > 0).map((section) => (
    <Fragment key={section}>
      <SectionHeader title={getText(`medications.sections.${section}`)} />
      <ListGroup>
        {rowsBySection[section].map((row) => (
          <MedicationRow key={row.medication.id} row={row} />
        ))}
      </ListGroup>
    </Fragment>
  ));
}
