import { CITATIONS } from './citations';
import type { ArticleContent } from '../../ArticleContent';

export const attack: ArticleContent = {
  title: 'During an attack',
  summary: 'What to do when the spinning starts, and afterwards.',
  keyPoints: [
    'Get somewhere safe and low, and keep still.',
    'Rest your eyes on one thing that isn’t moving.',
    'If it feels different from your usual attacks, get help.',
  ],
  blocks: [
    {
      kind: 'paragraph',
      text: 'It is hard to read during vertigo, so go through this on a good day. You might share it with someone who lives or works with you.',
    },
    { kind: 'heading', text: 'When it starts' },
    {
      kind: 'steps',
      items: [
        'Stop what you are doing. If you are driving, pull over as soon as it is safe.',
        'Sit or lie down on something firm, so that you can’t fall.',
        'If you have been prescribed a medicine for attacks, take it as you were told to. It is meant for the first sign of symptoms.',
        'Keep your head still, and rest your eyes on one thing that isn’t moving.',
        'If you can, tap Start episode. Stillpoint keeps the time, and the details can wait.',
      ],
    },
    {
      kind: 'urgent',
      title: 'Call emergency services for signs of a stroke',
      text: 'A drooping face, weakness on one side, slurred speech, a sudden change in sight or a severe headache needs help at once. Don’t wait to see whether it passes.',
    },
    { kind: 'heading', text: 'While it lasts' },
    {
      kind: 'paragraph',
      text: 'Attacks most often last two to three hours, though they can be much shorter or longer. You may feel sick or vomit, and your hearing may drop in the affected ear. If you can’t keep fluids down for 24 hours, you need a doctor.',
    },
    {
      kind: 'paragraph',
      text: 'If people nearby don’t know what is happening, show them the help card in Stillpoint. It explains things so that you don’t have to.',
    },
    { kind: 'heading', text: 'Afterwards' },
    {
      kind: 'paragraph',
      text: 'Many people sleep after an attack. It can take a day or two for the symptoms to clear, and you may feel tired or unsteady meanwhile. Get up slowly.',
    },
    {
      kind: 'paragraph',
      text: 'When you are ready, end the episode and add what you remember. If you slept, correct the end time to when the spinning stopped. Its length is one of the things your clinician will ask about.',
    },
    {
      kind: 'evidence',
      title: 'Experience more than trials',
      text: 'Lying still and fixing your gaze is practical advice from patient guides. The 2020 US guideline recommends medicines that dampen vertigo only briefly, and only during attacks.',
    },
  ],
  citations: [CITATIONS.managingAttacks, CITATIONS.nhs, CITATIONS.stroke, CITATIONS.guideline],
};
