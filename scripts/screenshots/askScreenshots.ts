import { fillField, openTab, pressControl, type Screenshot, type Step } from './Screenshot';

const OPEN_ASK = [openTab('More'), pressControl(/^Ask/)];

function askQuestions(...questions: string[]): Step[] {
  return questions.flatMap((text) => [
    fillField('Your question', text),
    pressControl('Send question'),
  ]);
}

const FREE_QUESTIONS = [
  'Average severity this month?',
  'Episodes this month?',
  'When was my last episode?',
];

export const askScreenshots: Screenshot[] = [
  { name: 'ask-empty', query: 'scenario=empty', steps: OPEN_ASK },
  {
    name: 'ask-answers',
    query: 'scenario=typical-year',
    steps: [...OPEN_ASK, ...askQuestions(...FREE_QUESTIONS.slice(0, 2))],
  },
  {
    name: 'ask-no-entries',
    query: 'scenario=empty',
    steps: [...OPEN_ASK, ...askQuestions('How much did I sleep last week?')],
  },
  {
    name: 'ask-unmatched',
    query: 'scenario=typical-year',
    steps: [...OPEN_ASK, ...askQuestions('Should I stop taking betahistine?')],
  },
  {
    name: 'ask-blocked',
    query: 'scenario=typical-year',
    steps: [...OPEN_ASK, ...askQuestions(...FREE_QUESTIONS, 'Average sleep last week?')],
  },
  {
    name: 'ask-pro',
    query: 'scenario=paid',
    steps: [
      ...OPEN_ASK,
      ...askQuestions(
        'How much salt did I eat last month?',
        'How long do my vertigo attacks usually last?',
        'Is my tinnitus louder this month than last?',
        'Did I have more episodes this month than last month?',
      ),
    ],
  },
  {
    name: 'ask-save-failed',
    query: 'scenario=typical-year&flags=full-disk',
    steps: [...OPEN_ASK, ...askQuestions('Episodes this month?')],
  },
];
