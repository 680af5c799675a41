import { askQuestion } from '~/features/ask/askQuestion';
import { getWeekKey } from '~/features/ask/questionQuota';
import { createFormatter } from '~/i18n/createFormatter';
import type { Runtime } from '~/state/runtime';

import { US_LOCALE } from '../../../dev/fakes/createFakeServices';
import { createTestRuntime } from '../../support/createTestDevice';

const formatter = createFormatter(US_LOCALE);

function askRepeatedly(runtime: Runtime, count: number, text = 'When was my last episode?') {
  return Array.from({ length: count }, () => askQuestion(runtime, text, formatter).status);
}

it.each([
  ['2026-12-31', '2026-W53'],
  ['2027-01-03', '2026-W53'],
  ['2027-01-04', '2027-W01'],
  ['2024-12-30', '2025-W01'],
])('puts %s in ISO week %s', (date, weekKey) => {
  expect(getWeekKey(date)).toBe(weekKey);
});

it.each([
  ['2027-01-03T23:59:00+01:00', 'blocked'],
  ['2027-01-04T00:01:00+01:00', 'answered'],
])('edge case 19: after three questions on 31 December 2026, one at %s is %s', (now, status) => {
  const runtime = createTestRuntime({ now: '2026-12-31T12:00:00+01:00' });
  askRepeatedly(runtime, 3);

  runtime.services.clock.setNow(now);

  expect(askRepeatedly(runtime, 1)).toEqual([status]);
});

it('does not count unmatched questions', () => {
  const runtime = createTestRuntime();
  askRepeatedly(runtime, 3, 'Should I stop taking betahistine?');

  expect(askRepeatedly(runtime, 4)).toEqual(['answered', 'answered', 'answered', 'blocked']);
});

it('has no limit on the Pro tier', () => {
  expect(askRepeatedly(createTestRuntime({ tier: 'pro' }), 10)).not.toContain('blocked');
});
