import { CITATIONS } from './citations';
import type { ArticleContent } from '../../ArticleContent';

export const clinicians: ArticleContent = {
  title: 'Working with clinicians',
  summary: 'What to bring, what to ask and what may be offered.',
  keyPoints: [
    'Bring the number and length of your attacks.',
    'Write down your main questions beforehand.',
    'Agree on how you will both know that a treatment is working.',
  ],
  blocks: [
    {
      kind: 'paragraph',
      text: 'You will probably be well on the day of your appointment, so your clinician relies on what you can tell them. A diary saves you from having to remember.',
    },
    { kind: 'heading', text: 'What to bring' },
    {
      kind: 'bullets',
      items: [
        'How many attacks you have had, and how long the spinning lasted.',
        'What your ears did around each attack, and which ear it was.',
        'Any falls, headaches or sensitivity to light.',
        'Your medicines, and your earlier hearing tests.',
        'What the disease stops you from doing.',
      ],
    },
    {
      kind: 'paragraph',
      text: 'Export for your clinician, under More, turns your diary into a file that you can print or send.',
    },
    { kind: 'heading', text: 'What may be offered' },
    {
      kind: 'paragraph',
      text: 'The 2020 US guideline asks clinicians to test your hearing, check for vestibular migraine, talk through diet and lifestyle, and discuss hearing aids. Treatments fall into three groups:',
    },
    {
      kind: 'bullets',
      items: [
        'For attacks: medicines that ease vertigo and nausea, taken only briefly.',
        'To prevent attacks: a daily diuretic (water tablet) or betahistine.',
        'Further options: a course of steroids, or injections of a steroid or gentamicin through the eardrum.',
      ],
    },
    {
      kind: 'evidence',
      title: 'Treatments are hard to judge',
      text: 'In one trial, attacks became less frequent over time, and betahistine did no better than a dummy pill. A better month after a new treatment doesn’t prove that it worked. Talk to your clinician before you stop or change a medicine.',
    },
    { kind: 'heading', text: 'Questions worth asking' },
    {
      kind: 'bullets',
      items: [
        'How sure is the diagnosis, and what else could it be?',
        'What should I take during an attack, and how often?',
        'What are this treatment’s risks, including to my hearing and balance?',
        'When will we decide whether it is working?',
        'Is it safe for me to drive and to do my job?',
        'Who do I call if my hearing drops?',
      ],
    },
    {
      kind: 'paragraph',
      text: 'If listening is an effort, say so at the start. Bring someone with you, and ask for the plan in writing.',
    },
  ],
  citations: [
    CITATIONS.guideline,
    CITATIONS.guidelineHearing,
    CITATIONS.msdManual,
    CITATIONS.gentamicin,
    CITATIONS.betahistineTrial,
  ],
};
