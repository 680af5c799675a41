import { fillField, openTab, pressControl, type Screenshot, type Step } from './Screenshot';

const TYPICAL = 'scenario=typical-year';
const OPEN = 'scenario=open-episode';

const openActiveEpisode = pressControl(/^Open$/);
const openSettings = [openTab('More'), pressControl('Settings')];
const openEpisodeDay = [openTab('History'), pressControl('October 17')];
const skipSteps = (count: number): Step[] => [
  pressControl('I understand'),
  ...Array<Step>(count).fill(pressControl('Not now')),
];

export const diaryScreenshots: Screenshot[] = [
  { name: 'onboarding-welcome', query: 'scenario=first-run' },
  { name: 'onboarding-notifications', query: 'scenario=first-run', steps: skipSteps(2) },
  { name: 'today', query: TYPICAL },
  { name: 'today-empty', query: 'scenario=empty' },
  { name: 'today-ten-years', query: 'scenario=ten-years' },
  { name: 'today-running', query: OPEN },
  { name: 'today-still-ongoing', query: `${TYPICAL}&openMinutes=4500` },
  { name: 'today-two-open', query: `${TYPICAL}&openMinutes=84,300` },
  { name: 'today-unrated', query: OPEN, steps: [pressControl(/^End$/), pressControl('Later')] },
  {
    name: 'today-save-failed',
    query: 'scenario=empty&flags=full-disk',
    steps: [pressControl('Start episode')],
  },
  { name: 'episode-active', query: OPEN, steps: [openActiveEpisode] },
  { name: 'episode-earlier', query: OPEN, steps: [openActiveEpisode, pressControl('Started')] },
  { name: 'episode-second-start', query: `${OPEN}&link=stillpoint://episode/start` },
  {
    name: 'episode-finish',
    query: OPEN,
    steps: [pressControl(/^End$/), ...Array<Step>(7).fill(pressControl('Increase Severity'))],
  },
  { name: 'episode-long', query: `${TYPICAL}&openMinutes=800`, steps: [pressControl(/^End$/)] },
  { name: 'episode-edit', query: TYPICAL, steps: [...openEpisodeDay, pressControl('Episode ·')] },
  {
    name: 'episode-errors',
    query: TYPICAL,
    steps: [
      ...openEpisodeDay,
      pressControl('Episode ·'),
      pressControl('Ended time'),
      fillField('Ended time', '01:00'),
      pressControl('Done'),
      pressControl('Save episode'),
    ],
  },
  {
    name: 'episode-deleted',
    query: TYPICAL,
    steps: [...openEpisodeDay, pressControl('Episode ·'), pressControl('Delete episode')],
  },
  { name: 'ear-check', query: TYPICAL, steps: [pressControl('Check ears')] },
  {
    name: 'ear-check-discard',
    query: TYPICAL,
    steps: [pressControl('Check ears'), pressControl('Increase Ringing'), pressControl('Cancel')],
  },
  { name: 'daily-log', query: TYPICAL, steps: [pressControl('Finish log')] },
  { name: 'daily-log-empty', query: 'scenario=empty', steps: [pressControl('Daily log')] },
  {
    name: 'daily-log-errors',
    query: 'scenario=empty',
    steps: [
      pressControl('Daily log'),
      fillField('Sodium (g sodium)', '1,500'),
      fillField('Sleep (h)', '30'),
      pressControl('Save daily log'),
    ],
  },
  { name: 'history', query: TYPICAL, steps: openEpisodeDay },
  { name: 'history-empty', query: 'scenario=empty', steps: [openTab('History')] },
  { name: 'history-during-episode', query: OPEN, steps: [openTab('History')] },
  { name: 'history-add', query: TYPICAL, steps: [openTab('History'), pressControl('Add entry')] },
  { name: 'milestone', query: `${TYPICAL}&flags=milestone-due` },
  { name: 'help-card', query: TYPICAL, steps: [pressControl('Help card')] },
  { name: 'more', query: TYPICAL, steps: [openTab('More')] },
  { name: 'settings', query: TYPICAL, steps: openSettings },
  {
    name: 'settings-invalid-record',
    query: 'scenario=empty&flags=corrupt-record',
    steps: openSettings,
  },
  {
    name: 'settings-contact',
    query: TYPICAL,
    steps: [...openSettings, pressControl('Emergency contact'), pressControl('Save contact')],
  },
  {
    name: 'settings-sodium-target',
    query: TYPICAL,
    steps: [...openSettings, pressControl('Sodium target')],
  },
  {
    name: 'settings-delete-all',
    query: TYPICAL,
    steps: [...openSettings, pressControl('Delete all data')],
  },
  { name: 'app-newer-diary', query: 'scenario=empty&flags=newer-diary' },
  { name: 'app-crash', query: 'scenario=empty&flags=unreadable-storage' },
];
