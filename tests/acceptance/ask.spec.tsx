import { screen } from '@testing-library/react-native';

import { buildEpisode } from '../support/builders';
import { readStoredRecords } from '../support/createTestDevice';
import {
  fillField,
  openTab,
  pressControl,
  relaunchApp,
  renderApp,
  resumeApp,
} from '../support/renderApp';

const QUESTION = 'How many episodes this month?';
const RECENT_EPISODE = buildEpisode({ startAt: '2027-03-16T08:00:00+01:00' });

async function openAsk() {
  await openTab('More');
  await pressControl(/^Ask/);
}

async function sendQuestions(...questions: string[]) {
  for (const text of questions) {
    await fillField('Your question', text);
    await pressControl('Send question');
  }
}

it('check 8: blocks a fourth free question and shows the count', async () => {
  const device = await renderApp();
  await openAsk();

  await sendQuestions(QUESTION, QUESTION, QUESTION, 'Average sleep?');

  expect(screen.getByRole('alert')).toHaveTextContent(/wait until next week/);
  expect(screen.getByText('0 of 3 free left this week')).toBeVisible();
  expect(readStoredRecords(device, 'questions')).toHaveLength(3);
});

it('check 8: answers again in the next ISO week', async () => {
  const device = await renderApp();
  await openAsk();
  await sendQuestions(QUESTION, QUESTION, QUESTION);
  device.clock.setNow('2027-03-22T00:01:00+01:00');
  await resumeApp();

  await sendQuestions('Average sleep?');

  expect(screen.getByRole('heading', { name: 'Average sleep?' })).toBeVisible();
  expect(screen.getByText('2 of 3 free left this week')).toBeVisible();
});

it('keeps the answer to a suggestion after a relaunch', async () => {
  const device = await renderApp({ records: { episodes: [RECENT_EPISODE] } });
  await openAsk();
  await pressControl('Episodes this month');
  await pressControl('Send question');

  await relaunchApp(device);
  await openAsk();

  expect(screen.getByText(/You logged 1 episode from Mar 1 to Mar 17/)).toBeVisible();
});

it('drops "yesterday" from an answer on a later day', async () => {
  const device = await renderApp({ records: { episodes: [RECENT_EPISODE] } });
  await openAsk();
  await sendQuestions('When was my last episode?');
  expect(screen.getByText('yesterday')).toBeVisible();

  device.clock.setNow('2027-03-18T09:00:00+01:00');
  await resumeApp();

  expect(screen.queryByText('yesterday')).toBeNull();
});

it('gives the fixed reply to an unmatched question', async () => {
  await renderApp();
  await openAsk();

  await sendQuestions('Should I stop taking betahistine?');

  expect(screen.getByText('I can only answer questions about your logged data')).toBeVisible();
  expect(screen.getByText('3 of 3 free left this week')).toBeVisible();
});

it('asks for text when the field is blank', async () => {
  await renderApp();
  await openAsk();

  await sendQuestions('  ');

  expect(screen.getByRole('alert')).toHaveTextContent(/Type a question/);
});

it('keeps the question when the write fails', async () => {
  const device = await renderApp();
  await openAsk();
  device.storage.failWritesAfter(0);

  await sendQuestions(QUESTION);

  expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your question')).toHaveDisplayValue(QUESTION);
});
