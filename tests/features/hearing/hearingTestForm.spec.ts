import { listHearingVisits } from '~/domain/hearing';
import type { HearingTest } from '~/domain/records/hearingTest';
import {
  buildHearingTestFormInput,
  createHearingTestFormSchema,
  type HearingTestFormInput,
} from '~/features/hearing/hearingTestForm';
import { saveHearingVisit } from '~/features/hearing/saveHearingVisit';

import { createTestRuntime, readStoredRecords } from '../../support/createTestDevice';
import { buildHearingTest } from '../../support/hearingBuilders';

const currentDate = '2027-03-17';

function parseForm(input: HearingTestFormInput, tests: readonly HearingTest[] = []) {
  return createHearingTestFormSchema({ tests, currentDate, storedDate: undefined }).safeParse(
    input,
  );
}

/** Returns a new form with `text` in the left ear's 250 Hz field. */
function buildInput(text: string, date = currentDate) {
  const input = buildHearingTestFormInput(date, undefined);
  input.ears.left.thresholds[0]!.text = text;
  return input;
}

function listErrors(input: HearingTestFormInput, tests?: HearingTest[]) {
  return parseForm(input, tests).error?.issues.map(({ message }) => message) ?? [];
}

it.each([
  ['-10', -10],
  ['−5', -5],
  ['0', 0],
  ['+15', 15],
  [' 45 dB HL ', 45],
  ['120', 120],
  ['nr', 'noResponse'],
])('reads the threshold %j as %j', (text, expectedThreshold) => {
  expect(parseForm(buildInput(text)).data?.ears.left.thresholds).toEqual({
    250: expectedThreshold,
  });
});

it.each(['-11', '121', '42.5', 'abc', '-', 'dB'])('rejects the threshold %j', (text) => {
  expect(listErrors(buildInput(text))).toEqual(['Enter a whole number from −10 to 120 dB.']);
});

it('rejects a word recognition score above 100', () => {
  const input = buildInput('20');
  input.ears.left.wordRecognitionPct = '101%';

  expect(listErrors(input)).toEqual(['Enter a whole number from 0 to 100.']);
});

it('rejects a visit without any result', () => {
  expect(listErrors(buildInput(' '))).toEqual(['Enter at least one result, for either ear.']);
});

it('rejects a future date', () => {
  expect(listErrors(buildInput('20', '2027-03-18'))).toEqual(['This day hasn’t happened yet.']);
});

it('rejects a second test of one ear on one date', () => {
  const tests = [buildHearingTest({ date: currentDate })];

  expect(listErrors(buildInput('20'), tests)).toEqual([
    expect.stringMatching(/already has a test/),
  ]);
});

it('accepts the other ear on the date of an existing test', () => {
  const tests = [buildHearingTest({ date: currentDate, ear: 'right' })];

  expect(listErrors(buildInput('20'), tests)).toEqual([]);
});

describe('saveHearingVisit', () => {
  it('stores an unedited visit unchanged', () => {
    const test = buildHearingTest({
      thresholds: { 250: -5, 500: 0, 8000: 'noResponse' },
      wordRecognitionPct: 0,
      notes: 'Clinic',
    });
    const runtime = createTestRuntime({ records: { hearingTests: [test] } });
    const input = buildHearingTestFormInput(test.date, listHearingVisits([test])[0]);

    saveHearingVisit(runtime, parseForm(input, [test]).data!);

    expect(readStoredRecords(runtime.services, 'hearingTests')).toEqual([
      { ...test, updatedAt: expect.any(Number) },
    ]);
  });

  it('deletes the test of an ear that was cleared', () => {
    const hearingTests = [buildHearingTest(), buildHearingTest({ ear: 'right' })];
    const runtime = createTestRuntime({ records: { hearingTests } });
    const input = buildHearingTestFormInput('2027-03-10', listHearingVisits(hearingTests)[0]);
    for (const field of input.ears.right.thresholds) field.text = '';

    saveHearingVisit(runtime, parseForm(input, hearingTests).data!);

    expect(readStoredRecords(runtime.services, 'hearingTests')).toMatchObject([{ ear: 'left' }]);
  });

  it('stores each ear once when it is repeated after a partial write', () => {
    const runtime = createTestRuntime({ records: { hearingTests: [buildHearingTest()] } });
    const input = buildInput('20');
    input.ears.right.wordRecognitionPct = '96';
    const saveInput = () =>
      saveHearingVisit(runtime, parseForm(input, runtime.diary.listRecords('hearingTests')).data!);
    runtime.services.storage.failWritesAfter(1);
    expect(saveInput).toThrow('ENOSPC');
    runtime.services.storage.allowWrites();

    saveInput();

    expect(readStoredRecords(runtime.services, 'hearingTests')).toHaveLength(3);
  });
});
