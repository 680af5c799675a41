import { CITATIONS } from './citations';
import type { ArticleContent } from '../../ArticleContent';

export const habits: ArticleContent = {
  title: 'Caffeine, alcohol, sleep and stress',
  summary: 'Which everyday habits have evidence behind them.',
  keyPoints: [
    'Cutting caffeine and alcohol is common advice, but unproven.',
    'Stress is linked with attacks, but may not be their cause.',
    'Log good days too, or there is nothing to compare with.',
  ],
  blocks: [
    {
      kind: 'paragraph',
      text: 'It is natural to look for a reason after an attack, and easy to end up giving up one thing after another. It helps to know how much is really known.',
    },
    { kind: 'heading', text: 'Caffeine and alcohol' },
    {
      kind: 'paragraph',
      text: 'People with Ménière’s disease are widely advised to cut down on both. Yet a 2018 Cochrane review found no randomised trial of that advice that met its standards. So it couldn’t say whether cutting down helps.',
    },
    { kind: 'heading', text: 'Stress' },
    {
      kind: 'paragraph',
      text: 'In a study published in 2018, 695 people recorded their stress and symptoms each day in a phone app. Attacks were more likely, and symptoms worse, when stress was higher. The link also held for stress on the day before an attack, and on the day after.',
    },
    {
      kind: 'evidence',
      title: 'A link isn’t a cause',
      text: 'Stress may bring on attacks, attacks may bring on stress, or both. A diary study can’t settle which. An attack is not a sign that you failed to stay calm.',
    },
    { kind: 'heading', text: 'Sleep' },
    {
      kind: 'paragraph',
      text: 'Another Cochrane review looked more widely at lifestyle and diet changes. It found just two studies, and couldn’t tell whether any change helps. So treat short sleep as a question to ask of your own diary, not as a known trigger.',
    },
    { kind: 'heading', text: 'Finding out for yourself' },
    {
      kind: 'steps',
      items: [
        'Fill in the daily log on good days as well as bad ones.',
        'Write it down the same day, before you know what tomorrow brings.',
        'Change one thing at a time, and keep the change for a good while.',
        'Take what you find to your clinician before giving up something that matters to you.',
      ],
    },
    {
      kind: 'paragraph',
      text: 'Attacks can come in clusters, so whatever you try in a bad month can seem to work. That is why Stillpoint waits for at least 30 logged days and 5 episodes before it compares anything.',
    },
  ],
  citations: [CITATIONS.cochraneDiet, CITATIONS.stress, CITATIONS.cochraneLifestyle, CITATIONS.nhs],
};
