import { CITATIONS } from './citations';
import type { ArticleContent } from '../../ArticleContent';

export const urgentHelp: ArticleContent = {
  title: 'When to get urgent help',
  summary: 'The signs that should never be put down to Ménière’s.',
  keyPoints: [
    'Signs of a stroke: call emergency services now.',
    'Sudden hearing loss: get medical help today.',
    'No fluids kept down for 24 hours: see a doctor.',
  ],
  blocks: [
    {
      kind: 'paragraph',
      text: 'Having Ménière’s disease doesn’t mean that every dizzy spell comes from it. A stroke can also upset your balance. If something is new, or unlike your usual attacks, treat it as new.',
    },
    { kind: 'heading', text: 'Call emergency services now' },
    { kind: 'paragraph', text: 'Any one of these can be a sign of a stroke:' },
    {
      kind: 'bullets',
      items: [
        'One side of the face droops.',
        'An arm or leg is weak on one side.',
        'Speech is slurred.',
        'Sight changes suddenly.',
        'There is a severe headache.',
        'Balance is suddenly lost, in a way that is unlike your usual attacks.',
      ],
    },
    {
      kind: 'paragraph',
      text: 'Also call if someone is unconscious, is seriously hurt in a fall, has chest pain or is struggling to breathe.',
    },
    {
      kind: 'urgent',
      title: 'If you aren’t sure, call',
      text: 'No app can tell a stroke from a Ménière’s attack. Call first, and leave the diary for later. Don’t drive yourself.',
    },
    { kind: 'heading', text: 'Get medical help today' },
    {
      kind: 'paragraph',
      text: 'Sudden hearing loss is an emergency. It means a marked drop that develops within three days. Treatment works best when it starts within two weeks, so don’t wait for a routine appointment.',
    },
    {
      kind: 'paragraph',
      text: 'Hearing does rise and fall with Ménière’s disease, which makes this hard to judge at home. Only a hearing test can measure it. Be especially quick if the drop is in your good ear, is worse than usual or isn’t lifting.',
    },
    {
      kind: 'paragraph',
      text: 'You also need a doctor if you have been unable to keep fluids down for 24 hours.',
    },
    { kind: 'heading', text: 'Tell your clinician soon' },
    {
      kind: 'paragraph',
      text: 'A drop attack is a sudden fall, without warning, in which you stay conscious. Report it even if you weren’t hurt. Blacking out is something else, and needs emergency help.',
    },
    { kind: 'heading', text: 'Driving' },
    {
      kind: 'paragraph',
      text: 'In the UK, if you are liable to sudden, disabling dizziness, you must stop driving and tell the DVLA. Elsewhere, ask your clinician or licensing authority which rules apply.',
    },
  ],
  citations: [
    CITATIONS.stroke,
    CITATIONS.emergencyCalls,
    CITATIONS.suddenHearingLoss,
    CITATIONS.managingAttacks,
    CITATIONS.dropAttacks,
    CITATIONS.clinicalSummary,
  ],
};
