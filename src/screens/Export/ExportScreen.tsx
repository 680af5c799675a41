import { useState } from 'react';

import { Card } from '~/components/Card';
import { CardHeader } from '~/components/CardHeader';
import { EmptyRow } from '~/components/EmptyRow';
import { ListGroup } from '~/components/ListGroup';
import { LockCard } from '~/components/LockCard';
import { Screen } from '~/components/Screen';
import { SwitchRow } from '~/components/SwitchRow';
import { TwoColumns } from '~/components/TwoColumns';
import { countDays, type DateRange } from '~/domain/calendarDate';
import { useTierLimits } from '~/features/entitlement/useTier';
import { exportCsv } from '~/features/export/csv/exportCsv';
import { getPresetRange, type ExportPreset } from '~/features/export/exportPresets';
import { countExportRecords, EXPORTED_TYPES } from '~/features/export/exportRecords';
import { shareDocument } from '~/features/export/shareDocument';
import { useTask } from '~/features/export/tasks/useTask';
import { useExportRecords } from '~/features/export/useExportRecords';
import { buildReport } from '~/features/report/buildReport';
import { useCurrentDate } from '~/hooks/useClockValue';
import { useFormatter } from '~/hooks/useFormatter';
import { useRuntime } from '~/hooks/useRuntime';
import { getText } from '~/i18n/getText';
import { scaleProgress } from '~/state/batchRunner';

import { FormatCard, type ExportFormat } from './FormatCard';
import { PeriodCard } from './PeriodCard';
import { RecordCounts } from './RecordCounts';

const DOCUMENT_BUILDERS = { pdf: buildReport, csv: exportCsv };

/** Writing the file takes the rest of the progress bar. */
const BUILD_PROGRESS_SHARE = 0.8;

interface Period {
  preset: ExportPreset | null;
  range: DateRange;
}

export function ExportScreen() {
  const runtime = useRuntime();
  const formatter = useFormatter();
  const currentDate = useCurrentDate();
  const { canExportPdf } = useTierLimits();
  const { state, runTask, resetTask } = useTask<ExportFormat>();
  const getPresetPeriod = (preset: ExportPreset): Period => ({
    preset,
    range: getPresetRange(preset, runtime.diary, currentDate),
  });
  const [{ preset, range }, setPeriod] = useState(() => getPresetPeriod('quarter'));
  const [shouldIncludeNotes, setShouldIncludeNotes] = useState(true);
  const records = useExportRecords(range);
  const isReversed = countDays(range) === 0;
  const isEmpty = records !== null && countExportRecords(records) === 0;

  // A running export is cancelled on each change, so that the file always matches the screen.
  function changePeriod(period: Period) {
    resetTask();
    setPeriod(period);
  }

  function changeNotesChoice(shouldInclude: boolean) {
    resetTask();
    setShouldIncludeNotes(shouldInclude);
  }

  function shareExport(format: ExportFormat) {
    void runTask(format, async (options) => {
      const document = await DOCUMENT_BUILDERS[format](
        runtime,
        { range, shouldIncludeNotes },
        formatter,
        scaleProgress(options, 0, BUILD_PROGRESS_SHARE),
      );
      await shareDocument(runtime.services.fileService, document, options);
    });
  }

  const formatCardProps = {
    taskState: state,
    isDisabled: isReversed || isEmpty,
    onShare: shareExport,
    onCancel: resetTask,
  };
  const contents = isEmpty ? (
    <EmptyRow
      icon="file-tray-outline"
      title={getText('exporting.emptyRange.title')}
      message={getText('exporting.emptyRange.message')}
    />
  ) : (
    <>
      <Card>
        <CardHeader icon="list" title={getText('exporting.included')} />
        <RecordCounts types={EXPORTED_TYPES} records={records} />
      </Card>
      <ListGroup hasIcons={false}>
        <SwitchRow
          title={getText('exporting.includeNotes')}
          value={shouldIncludeNotes}
          onChange={changeNotesChoice}
        />
      </ListGroup>
    </>
  );

  return (
    <Screen
      isWide
      title={getText('exporting.title')}
      subtitle={getText('exporting.subtitle')}
      back={{ label: getText('common.back') }}
    >
      <TwoColumns
        first={
          <>
            <PeriodCard
              preset={preset}
              range={range}
              onSelectPreset={(nextPreset) => changePeriod(getPresetPeriod(nextPreset))}
              onChangeRange={(nextRange) => changePeriod({ preset: null, range: nextRange })}
            />
            {!isReversed && contents}
          </>
        }
        second={
          <>
            {canExportPdf && <FormatCard format="pdf" isPrimary {...formatCardProps} />}
            <FormatCard format="csv" isPrimary={!canExportPdf} {...formatCardProps} />
            {!canExportPdf && (
              <LockCard
                icon="document-text"
                title={getText('exporting.formats.pdf.title')}
                message={getText('exporting.formats.pdf.message')}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}
