export const articles = {
  subtitle: 'What is known, in plain words.',
  topics: { basics: 'The basics', dailyLife: 'Daily life', care: 'Your care' },
  readingTime: '%{count} min read',
  keyPoints: 'In short',
  sources: 'Sources',
  sourcesNote: 'Based on abstracts, summaries and patient guides. Links open in your browser.',
  linkFailed: 'That link couldn’t be opened on this phone.',
  readNext: 'Read next',
  disclaimer:
    'This is general information, and no clinician has reviewed it. It can’t tell you what is right for you: ask your own clinician.',
};
