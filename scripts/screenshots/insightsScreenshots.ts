import { fillField, openTab, pressControl, type Screenshot, type Step } from './Screenshot';
import { triggerScreenshots } from './triggerScreenshots';

const openEpisodes = [openTab('Insights')];
const openEars = [...openEpisodes, openTab('Ears')];
const openHearingTests = [openTab('More'), pressControl('Hearing tests')];
const openTreatments = [openTab('More'), pressControl('Treatments')];

function selectRange(name: string): Step {
  return pressControl(name, 'radio');
}

/** Taps the centre of each chart on the screen. */
const inspectCharts: Step = async (page) => {
  for (const chart of await page.getByRole('slider').all()) await chart.click();
};

const PANE_STATES: Screenshot[] = [
  { name: 'empty', query: 'scenario=empty' },
  { name: 'one-entry', query: 'scenario=one-entry' },
  { name: 'typical', query: 'scenario=typical-year' },
  { name: 'inspected', query: 'scenario=typical-year', steps: [inspectCharts] },
  { name: '7-days', query: 'scenario=open-episode', steps: [selectRange('7 days')] },
  { name: '30-days', query: 'scenario=paid', steps: [selectRange('30 days')] },
  { name: '90-days', query: 'scenario=paid', steps: [selectRange('90 days')] },
  { name: 'year', query: 'scenario=paid', steps: [selectRange('One year')] },
  { name: 'ten-years', query: 'scenario=ten-years', steps: [selectRange('All time')] },
];

function listPaneScreenshots(pane: string, openPane: Step[]): Screenshot[] {
  return PANE_STATES.map(({ name, query, steps = [] }) => ({
    name: `insights-${pane}-${name}`,
    query,
    steps: [...openPane, ...steps],
  }));
}

export const insightsScreenshots: Screenshot[] = [
  ...listPaneScreenshots('episodes', openEpisodes),
  ...listPaneScreenshots('ears', openEars),
  { name: 'hearing-tests-empty', query: 'scenario=empty', steps: openHearingTests },
  {
    name: 'hearing-tests-compared',
    query: 'scenario=typical-year',
    steps: [...openHearingTests, pressControl('Compare', 'checkbox')],
  },
  {
    name: 'hearing-tests-no-response',
    query: 'scenario=empty',
    steps: [
      ...openHearingTests,
      pressControl('Add hearing test'),
      fillField('Left ear, 250 Hz', '85'),
      fillField('Left ear, 500 Hz', '100'),
      pressControl('Left ear, 1000 Hz, no response', 'checkbox'),
      fillField('Left ear, 2000 Hz', '115'),
      fillField('Right ear, 250 Hz', '-10'),
      fillField('Right ear, 4000 Hz', '20'),
      pressControl('Right ear, 8000 Hz, no response', 'checkbox'),
      pressControl('Save hearing test'),
    ],
  },
  {
    name: 'hearing-form-errors',
    query: 'scenario=empty',
    steps: [
      ...openHearingTests,
      pressControl('Add hearing test'),
      fillField('Left ear, 250 Hz', '45'),
      fillField('Left ear, 500 Hz', '130'),
      pressControl('Left ear, 8000 Hz, no response', 'checkbox'),
      pressControl('Save hearing test'),
    ],
  },
  { name: 'treatments-empty', query: 'scenario=empty', steps: openTreatments },
  { name: 'treatments-typical', query: 'scenario=typical-year', steps: openTreatments },
  {
    name: 'treatments-form-error',
    query: 'scenario=empty',
    steps: [...openTreatments, pressControl('Add treatment'), pressControl('Save treatment')],
  },
  ...triggerScreenshots,
];
