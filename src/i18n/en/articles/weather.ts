import { CITATIONS } from './citations';
import type { ArticleContent } from '../../ArticleContent';

export const weather: ArticleContent = {
  title: 'Weather and the ears',
  summary: 'What two studies found about air pressure and attacks.',
  keyPoints: [
    'Two diary studies link air pressure with attacks.',
    'They measured different things, and neither proves a cause.',
    'Air pressure can’t tell you that an attack is coming.',
  ],
  blocks: [
    {
      kind: 'paragraph',
      text: 'Changes in the air pressure around you pass through to the middle and inner ear. That has led researchers to ask whether the weather plays a part in attacks. Air pressure is measured in hectopascals, written hPa.',
    },
    { kind: 'heading', text: 'Low pressure and damp air' },
    {
      kind: 'paragraph',
      text: 'In a UK study from 2017, 397 people logged their symptoms in a phone app, and the entries were matched with local weather. Attacks were somewhat more likely on two kinds of day.',
    },
    {
      kind: 'table',
      title: 'Risk of an attack, against other days',
      rows: [
        ['Pressure below 1,013 hPa', '1.30 times'],
        ['Humidity above 90%', '1.26 times'],
      ],
    },
    {
      kind: 'paragraph',
      text: 'To picture that: if your chance of an attack were 10 in 100 on other days, it would be about 13 in 100 on a low-pressure day. Most such days would still pass without one.',
    },
    { kind: 'heading', text: 'Changing pressure' },
    {
      kind: 'paragraph',
      text: 'A German study from 2016 followed 56 people for about nine months. It found a link between attacks and how much the pressure had changed over the previous 24 hours. It found none with temperature, the season or the day of the week.',
    },
    {
      kind: 'evidence',
      title: 'Suggestive, not settled',
      text: 'One study looked at how low the pressure was, and the other at how much it changed. Both describe groups of people, so you may be affected more, less or not at all.',
    },
    { kind: 'heading', text: 'What Stillpoint looks at' },
    {
      kind: 'paragraph',
      text: 'Stillpoint Pro compares your episodes after a pressure drop of 5 hPa or more in 24 hours with those after other days. That figure is the app’s own rule of thumb. It isn’t a medical threshold.',
    },
    {
      kind: 'paragraph',
      text: 'A phone’s pressure sensor also responds to height, so a hill or a tall building changes the reading. Treat any pattern as something to talk over with your clinician, and not as a reason to cancel your plans.',
    },
  ],
  citations: [CITATIONS.weatherUk, CITATIONS.pressureChange],
};
