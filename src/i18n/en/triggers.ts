export const triggers = {
  factors: {
    highSodium: { name: 'High salt', days: 'high-salt days', bucket: 'Sodium over 4 g' },
    moderateSodium: { name: 'Moderate salt', days: 'moderate-salt days', bucket: 'Sodium 2–4 g' },
    lowSodium: { name: 'Low salt', days: 'low-salt days', bucket: 'Sodium under 2 g' },
    highStress: { name: 'Stress', days: 'high-stress days', bucket: 'Stress 4 or more' },
    highCaffeine: { name: 'Caffeine', days: 'high-caffeine days', bucket: '200 mg or more' },
    alcohol: { name: 'Alcohol', days: 'days with alcohol', bucket: 'Any alcohol' },
    shortSleep: { name: 'Sleep', days: 'short nights', bucket: 'Under 6 hours' },
    lowWater: { name: 'Water', days: 'low-water days', bucket: 'Under 1.5 L (51 fl oz)' },
    muffledHearing: { name: 'Hearing', days: 'muffled-hearing days', bucket: 'Muffled 5 or more' },
    pressureDrop: {
      name: 'Air pressure',
      days: 'pressure-drop days',
      bucket: 'Down 5 hPa or more',
    },
  },
  associationSentence: 'Episodes %{effect} after %{days}',
  noLinkSentence: 'No clear link after %{days}',
  effects: {
    timesMoreLikely: '%{ratio}× more likely',
    percentLessLikely: '%{percent}% less likely',
    moreLikely: 'more likely',
    lessLikely: 'less likely',
  },
  otherDays: 'Other days',
  outcomeCount: {
    one: '%{outcomeCount} of %{count} day',
    other: '%{outcomeCount} of %{count} days',
  },
  evidence: {
    strong: {
      label: 'Consistent pattern',
      meaning: 'Chance alone rarely produces a link this steady.',
    },
    weak: {
      label: 'Early sign',
      meaning: 'It stands out, but it may fade as you log more days.',
    },
    none: {
      label: 'Could be chance',
      meaning:
        'Almost every diary has a difference like this by luck. It doesn’t show that something is safe either.',
    },
  },
  notEnoughData: 'Not enough data',
  missing: {
    loggedDays: { one: 'Needs %{count} more logged day', other: 'Needs %{count} more logged days' },
    readingDays: {
      one: 'Needs readings on %{count} more day',
      other: 'Needs readings on %{count} more days',
    },
    episodes: 'Needs %{min} episodes to compare, and you’ve logged %{count}',
    comparison: 'Needs both %{days} and other days to compare',
  },
  loading: 'Reading your diary…',
  introduction:
    'From your whole diary, %{period}. Bars show how many days were followed by an episode within 48 hours.',
  show: 'Show',
  hide: 'Hide',
  noLink: 'No clear link',
  pressure: { likelyAffects: 'Likely affects you', noClearEffect: 'No clear effect' },
  progress: {
    title: 'Your triggers',
    message:
      'Patterns can appear once your diary has %{days} logged days and %{episodes} episodes. Calm days count as much as bad ones.',
    days: 'Days logged',
    episodes: 'Episodes',
  },
  method: {
    title: 'How this works',
    subtitle: 'The method and its labels',
    comparison:
      'Stillpoint counts how often an episode began in the two days after, say, a high-salt day, and compares that with your other days. Days you didn’t log are left out.',
    sameDay:
      'An episode on the same day doesn’t count, since it may have caused the stress or the muffled hearing. For sleep, the count starts on the morning you wake.',
    evidence:
      'Episodes often come in spells, so each link is also checked within two-week stretches. That check sets its label.',
  },
  disclaimer: 'A pattern is not proof of a cause. Talk it over with your clinician.',
  lock: {
    title: 'See what comes before your episodes',
    message:
      'Pro compares salt, stress, sleep, caffeine, alcohol, water, hearing and air pressure with your episodes, and tells you when a link could be chance. It needs %{days} logged days and %{episodes} episodes.',
  },
};
