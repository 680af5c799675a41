import { mkdirSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { getTrailingRange } from '~/domain/calendarDate';
import { buildReport } from '~/features/report/buildReport';
import { createFormatter } from '~/i18n/createFormatter';
import { getCurrentDate } from '~/services/clock/Clock';
import { createRuntime } from '~/state/runtime';

import { launchChromium } from './preview/launchChromium';
import { printReport } from './preview/printReport';
import { createFakeClock } from '../dev/fakes/createFakeClock';
import { createFakeServices, GB_LOCALE, US_LOCALE } from '../dev/fakes/createFakeServices';
import { generateSampleDiary, ONE_YEAR_DAYS } from '../dev/sampleDiary/generateSampleDiary';
import { seedDiary } from '../dev/sampleDiary/seedDiary';

/** Usage: `npx tsx scripts/printSampleReport.ts [--days 365] [--letter] [--empty]`. */
async function printSampleReport(): Promise<void> {
  const { values } = parseArgs({
    options: {
      days: { type: 'string', default: String(ONE_YEAR_DAYS) },
      letter: { type: 'boolean' },
      empty: { type: 'boolean' },
    },
  });
  const dayCount = Number(values.days);
  const clock = createFakeClock('2026-10-29T09:41:00+01:00', 'Europe/Berlin');
  const runtime = createRuntime(
    createFakeServices({ clock, tier: 'pro', isOnline: true, permission: 'granted', flags: [] }),
  );
  if (!values.empty) {
    seedDiary(runtime.diary, generateSampleDiary(Math.max(dayCount, ONE_YEAR_DAYS), clock));
  }
  const report = await buildReport(
    runtime,
    { range: getTrailingRange(getCurrentDate(clock), dayCount), shouldIncludeNotes: true },
    createFormatter(values.letter ? US_LOCALE : GB_LOCALE),
  );

  const browser = await launchChromium();
  const outputPath = `dist/${report.fileName}`;
  mkdirSync('dist', { recursive: true });
  writeFileSync(outputPath, await printReport(browser, report));
  await browser.close();
  console.log(outputPath);
}

void printSampleReport();
