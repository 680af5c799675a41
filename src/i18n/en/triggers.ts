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
  noLinkSentence: 'No clear link with %{days}',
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
    strong: { label: 'Consistent pattern' },
    weak: { label: 'Early sign' },
    none: { label: 'Could be chance' },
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
};
