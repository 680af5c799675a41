import {
  backupReminderDismissalDateValue,
  isBackupReminderDue,
  lastBackupDateValue,
} from '~/features/backup/backupReminder';

import { buildDailyLog, buildEarCheck, buildEpisode } from '../../support/builders';
import { createTestRuntime } from '../../support/createTestDevice';

function createDiaryWithLog(date) {
  return createTestRuntime({ records: { dailyLogs: [buildDailyLog({ date })] } }).diary;
}

it.each([
  ['2027-01-29', false],
  ['2027-01-30', true],
])('with a first entry on 1 January, on %s returns %s', (currentDate, expected) => {
  expect(isBackupReminderDue(createDiaryWithLog('2027-01-01'), currentDate)).toBe(expected);
});

it.each([
  ['episodes', buildEpisode()],
  ['earChecks', buildEarCheck()],
])('counts %s as entries', (type, record) => {
  const { diary } = createTestRuntime({ records: { [type]: [record] } });

  expect(isBackupReminderDue(diary, '2027-06-01')).toBe(true);
});

it.each([
  ['2026-12-31', true],
  ['2027-01-01', false],
])('with an entry on 1 January and a backup on %s, returns %s', (lastBackupDate, expected) => {
  const diary = createDiaryWithLog('2027-01-01');
  diary.setDeviceValue(lastBackupDateValue, lastBackupDate);

  expect(isBackupReminderDue(diary, '2027-06-01')).toBe(expected);
});

it('ignores a deleted entry', () => {
  const diary = createDiaryWithLog('2027-01-01');
  diary.deleteRecord('dailyLogs', '2027-01-01');

  expect(isBackupReminderDue(diary, '2027-06-01')).toBe(false);
});

it.each([
  ['2027-03-30', false],
  ['2027-03-31', true],
])('after a dismissal on 1 March, on %s returns %s', (currentDate, expected) => {
  const diary = createDiaryWithLog('2027-01-01');
  diary.setDeviceValue(backupReminderDismissalDateValue, '2027-03-01');

  expect(isBackupReminderDue(diary, currentDate)).toBe(expected);
});
