import { CITATIONS } from './citations';
import type { ArticleContent } from '../../ArticleContent';

export const salt: ArticleContent = {
  title: 'Salt and sodium',
  summary: 'The usual advice, how to read a label and what is unproven.',
  keyPoints: [
    'Common advice is 1,500 to 2,000 mg of sodium a day.',
    'Salt weighs 2.5 times as much as the sodium in it.',
    'It hasn’t been proven that eating less salt prevents attacks.',
  ],
  blocks: [
    {
      kind: 'paragraph',
      text: 'Eating less salt is often the first thing people with Ménière’s disease are told to try. The usual advice is 1,500 to 2,000 mg of sodium a day. The top of that range is also the World Health Organization’s general limit.',
    },
    { kind: 'heading', text: 'Two words, two numbers' },
    {
      kind: 'paragraph',
      text: 'Sodium is one part of salt. Some food labels list sodium and others list salt, and mixing them up puts you out by a long way. To get from sodium to salt, multiply by 2.5.',
    },
    {
      kind: 'table',
      title: 'The same amount, both ways',
      rows: [
        ['400 mg sodium', '1 g salt'],
        ['1,000 mg sodium', '2.5 g salt'],
        ['1,500 mg sodium', '3.75 g salt'],
        ['2,000 mg sodium', '5 g salt'],
      ],
    },
    {
      kind: 'paragraph',
      text: 'The daily log takes either, so you can type the number that is on the packet. If counting is too much, choose Low, Moderate or High.',
    },
    { kind: 'heading', text: 'Where it comes from' },
    {
      kind: 'paragraph',
      text: 'In the US, about three quarters of the sodium people eat is already in packaged and restaurant food. Only about a tenth is added at the stove or the table. Big sources include bread, cured meat, pizza, soup and cheese.',
    },
    {
      kind: 'bullets',
      items: [
        'Compare the labels of similar foods, and pick the lower one.',
        'Check the serving size. A packet may hold more than one serving.',
        'Start with the foods that you eat most often.',
      ],
    },
    {
      kind: 'urgent',
      title: 'Ask before using a salt substitute',
      text: 'Many contain potassium, which can build up to a dangerous level with some medicines, including some for blood pressure. Check with your clinician or pharmacist first.',
    },
    { kind: 'heading', text: 'Does it work?' },
    {
      kind: 'evidence',
      title: 'The evidence is weak',
      text: 'A 2018 Cochrane review looked for randomised trials of cutting salt, caffeine or alcohol in Ménière’s disease, and found none that qualified. That doesn’t show that the advice is wrong. It means that it hadn’t been properly tested.',
    },
    {
      kind: 'paragraph',
      text: 'If you try it, agree on a target with your clinician, and log ordinary days as well as bad ones. An attack after a salty meal doesn’t mean that you caused it.',
    },
  ],
  citations: [
    CITATIONS.lowSaltDiet,
    CITATIONS.whoSalt,
    CITATIONS.fdaSodium,
    CITATIONS.saltSubstitutes,
    CITATIONS.cochraneDiet,
  ],
};
