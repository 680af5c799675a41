import { openTab, pressControl, waitForText, type Screenshot } from './Screenshot';

const PAID = 'scenario=paid';
const EMPTY_WITH_LOCATION = 'scenario=empty&permission=granted';

const openTriggersPane = [openTab('Insights'), openTab('Triggers')];
const openTriggerResults = [...openTriggersPane, waitForText('How this works')];
const openWeather = [pressControl('Air pressure'), waitForText('About these readings')];

export const triggerScreenshots: Screenshot[] = [
  { name: 'triggers', query: PAID, steps: openTriggerResults },
  { name: 'triggers-ten-years', query: 'scenario=ten-years', steps: openTriggerResults },
  {
    name: 'triggers-expanded',
    query: PAID,
    steps: [...openTriggerResults, pressControl('How this works'), pressControl('No clear link')],
  },
  {
    name: 'triggers-not-enough-data',
    query: 'scenario=one-entry&tier=pro&permission=granted&flags=barometer-only',
    steps: openTriggerResults,
  },
  { name: 'triggers-empty', query: 'scenario=empty&tier=pro', steps: openTriggerResults },
  { name: 'triggers-location-off', query: `${PAID}&permission=denied`, steps: openTriggerResults },
  { name: 'triggers-locked', query: 'scenario=typical-year', steps: openTriggersPane },
  {
    name: 'weather-onboarding',
    query: 'scenario=first-run',
    steps: [pressControl('I understand'), pressControl('Not now')],
  },
  { name: 'weather-today-offline', query: 'scenario=offline' },
  { name: 'weather-today-unavailable', query: `${EMPTY_WITH_LOCATION}&isOnline=false` },
  { name: 'weather-history', query: PAID, steps: [openTab('History')] },
  { name: 'weather-detail', query: PAID, steps: openWeather },
  { name: 'weather-detail-offline', query: 'scenario=offline', steps: openWeather },
  {
    name: 'weather-detail-barometer',
    query: `${EMPTY_WITH_LOCATION}&tier=pro&flags=barometer-only`,
    steps: openWeather,
  },
  {
    name: 'weather-detail-checking',
    query: `${EMPTY_WITH_LOCATION}&flags=weather-hangs`,
    steps: openWeather,
  },
  {
    name: 'weather-detail-save-failed',
    query: `${EMPTY_WITH_LOCATION}&flags=full-disk`,
    steps: openWeather,
  },
  { name: 'weather-detail-undetermined', query: 'scenario=empty', steps: openWeather },
  { name: 'weather-detail-denied', query: 'scenario=permissions-denied', steps: openWeather },
];
