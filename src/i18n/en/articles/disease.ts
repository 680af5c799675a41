import { CITATIONS } from './citations';
import type { ArticleContent } from '../../ArticleContent';

export const disease: ArticleContent = {
  title: 'What is Ménière’s disease?',
  summary: 'The symptoms, how it is diagnosed and what to expect.',
  keyPoints: [
    'It is a condition of the inner ear that affects balance and hearing.',
    'It comes in attacks, with quieter times between them.',
    'There is no cure, but medicine can help with the symptoms.',
  ],
  blocks: [
    {
      kind: 'paragraph',
      text: 'Your inner ear does two jobs: it hears, and it tells your brain how your head is moving. Ménière’s disease disturbs both. The symptoms are linked to a build-up of fluid inside the inner ear. Why that happens is still not known.',
    },
    { kind: 'heading', text: 'Four main symptoms' },
    {
      kind: 'bullets',
      items: [
        'Vertigo: the feeling that you or the room is spinning, often with nausea or vomiting.',
        'Hearing that drops and recovers.',
        'Tinnitus: ringing, roaring or buzzing in the ear.',
        'Fullness: a feeling of pressure deep in the ear.',
      ],
    },
    {
      kind: 'paragraph',
      text: 'It usually starts in one ear, and can reach the other over time. An attack may arrive without warning, or after a short spell of ringing or muffled hearing.',
    },
    { kind: 'heading', text: 'How it is diagnosed' },
    {
      kind: 'paragraph',
      text: 'The diagnosis rests on your story and a hearing test. Under the international criteria from 2015, it is called definite when all of these are true:',
    },
    {
      kind: 'bullets',
      items: [
        'You have had at least two attacks of vertigo that began by themselves, each lasting from 20 minutes to 12 hours.',
        'A test has shown inner-ear hearing loss at low to middle pitches.',
        'Hearing, ringing or fullness comes and goes in that ear.',
        'Nothing else explains it better.',
      ],
    },
    {
      kind: 'paragraph',
      text: 'It is called probable when vertigo or dizziness lasts from 20 minutes to 24 hours and the ear symptoms come and go, even if no test has shown the hearing loss. Clinicians also check for vestibular migraine, another cause of vertigo. Only a clinician can make the diagnosis. Stillpoint can’t.',
    },
    { kind: 'heading', text: 'What to expect' },
    {
      kind: 'paragraph',
      text: 'The pattern differs widely. Attacks can come in clusters, or be weeks, months or years apart. In one clinic’s study, people averaged about ten attacks in nine months.',
    },
    {
      kind: 'paragraph',
      text: 'Some people have drop attacks: sudden falls, without warning, while fully conscious. They affect about 8 in 100 hospital patients with the disease. Tell your clinician if you have one.',
    },
    {
      kind: 'evidence',
      title: 'Averages aren’t forecasts',
      text: 'These figures come from people seen at hospitals and specialist clinics. They can’t tell you how your own year will go.',
    },
    {
      kind: 'paragraph',
      text: 'Living with something so unpredictable is hard, and distress is common. It is worth raising at an appointment, just like the vertigo.',
    },
  ],
  citations: [
    CITATIONS.criteria,
    CITATIONS.nhs,
    CITATIONS.nidcd,
    CITATIONS.guideline,
    CITATIONS.pressureChange,
    CITATIONS.dropAttacks,
  ],
};
