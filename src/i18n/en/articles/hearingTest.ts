import { CITATIONS } from './citations';
import type { ArticleContent } from '../../ArticleContent';

export const hearingTest: ArticleContent = {
  title: 'Reading a hearing test',
  summary: 'What the circles, crosses and decibels mean.',
  keyPoints: [
    'Lower on the chart means that a sound had to be louder.',
    'Red circles are the right ear. Blue crosses are the left.',
    'Ménière’s typically affects low and middle pitches.',
  ],
  blocks: [
    {
      kind: 'paragraph',
      text: 'A hearing test finds the quietest sound that you can hear at each of several pitches. That level is called your threshold. The results go on a chart called an audiogram.',
    },
    { kind: 'heading', text: 'The two scales' },
    {
      kind: 'paragraph',
      text: 'Pitch runs from left to right, in hertz (Hz), from a low hum at 250 Hz to a high whistle at 8,000 Hz. Most of speech lies in this range.',
    },
    {
      kind: 'paragraph',
      text: 'Loudness runs downwards, in decibels (dB). Very quiet sounds, around 0 dB, are at the top. The further down a mark sits, the louder the sound had to be before you heard it.',
    },
    {
      kind: 'audiogram',
      title: 'A made-up example',
      caption:
        'The right ear (circles) hears quiet sounds at every pitch. The left ear (crosses) needs low pitches to be much louder.',
    },
    {
      kind: 'table',
      title: 'The symbols',
      rows: [
        ['Red circle', 'Right ear'],
        ['Blue cross', 'Left ear'],
        ['< and >', 'Sound sent through the bone'],
        ['Arrow', 'No response'],
      ],
    },
    { kind: 'heading', text: 'What clinicians look for' },
    {
      kind: 'paragraph',
      text: 'The diagnostic criteria for Ménière’s disease describe a loss at low to middle pitches. The affected ear is at least 30 dB worse than the other, at two neighbouring pitches below 2,000 Hz. On the chart, that ear’s line sits lower on the left-hand side.',
    },
    {
      kind: 'paragraph',
      text: 'Your report may also give a pure-tone average, which sums up several pitches in one number. Not everyone averages the same pitches, so check before you compare two reports.',
    },
    { kind: 'heading', text: 'Has it changed?' },
    {
      kind: 'paragraph',
      text: 'Under the US reporting standard from 1995, a change of 10 dB counts as significant. So does a change of 15% in word recognition, which measures how many spoken words you get right.',
    },
    {
      kind: 'evidence',
      title: 'One test is one day',
      text: 'Hearing rises and falls with this disease. A single result can’t show which way yours is heading, and only your clinician can say what it means.',
    },
    {
      kind: 'paragraph',
      text: 'Ask for a copy of every test, and enter it under Hearing tests to see it beside your episodes. If your hearing drops suddenly, don’t wait for the next test: get medical help the same day.',
    },
  ],
  citations: [
    CITATIONS.audiologyGuide,
    CITATIONS.audiogramSymbols,
    CITATIONS.criteriaSummary,
    CITATIONS.hearingChange,
    CITATIONS.suddenHearingLoss,
  ],
};
