export const weather = {
  title: 'Air pressure',
  hpa: 'hPa',
  hpaValue: '%{value} hPa',
  inHgValue: '%{value} inHg',
  percentValue: '%{value}%',
  kmhValue: '%{value} km/h',
  mphValue: '%{value} mph',
  datedTime: '%{date}, %{time}',
  humidity: 'Humidity',
  wind: 'Wind',
  trends: {
    rising: 'Rising %{change} in 3 hours',
    falling: 'Falling %{change} in 3 hours',
    level: 'Steady over 3 hours',
  },
  noTrend: 'No 3-hour trend yet',
  statuses: {
    locationOff: 'Turn on location for pressure data',
    pending: 'No reading yet',
    unavailable: 'Weather unavailable',
    saveFailed: 'The latest reading wasn’t saved',
    noReadings: 'No readings in this period',
  },
  staleNotes: {
    unavailable: 'This is the last reading. A newer one isn’t available right now.',
    saveFailed: 'This is the last saved reading. A newer one couldn’t be saved.',
  },
  day: {
    down: 'Down %{change} hPa from the day before',
    up: 'Up %{change} hPa from the day before',
    unchanged: 'Same as the day before',
    humidity: 'Humidity %{value}',
    wind: 'Wind %{value}',
  },
  forecast: {
    title: '7-day forecast',
    unavailable: 'Forecast unavailable',
    summary: 'Pressure forecast in hPa: %{days}.',
    dropLabel: '↓%{drop}',
    dropToday: 'Drop of %{drop} hPa expected today',
    dropOnDay: 'Drop of %{drop} hPa expected %{day}',
    noDrop: 'No drop of %{drop} hPa or more is expected.',
  },
  screen: {
    now: 'Latest reading',
    history: 'Pressure and episodes',
    lockTitle: 'See whether pressure drops affect you',
    lockMessage: 'Pro compares the days when pressure fell with the rest of your diary.',
    aboutTitle: 'About these readings',
    about:
      'Stillpoint reads the air pressure around you while the app is open, at most every 30 minutes. Opening it a few times a day gives the best picture.',
    aboutAltitude:
      'Height changes pressure too, so readings can differ from a weather report, and a tall building or a steep hill can look like a drop. Your rough location keeps readings from different places apart.',
  },
  problems: {
    undetermined:
      'Stillpoint uses your rough location so that it never compares readings from different places.',
    denied:
      'Location is off for Stillpoint. You can allow it in your phone’s settings. Approximate location is enough.',
    unavailable:
      'Stillpoint couldn’t get a reading. Check that location is on. Some phones have no pressure sensor.',
    unavailableOnIos:
      'Stillpoint couldn’t get a reading. Check that location is on, and that Motion & Fitness is allowed for the pressure sensor.',
    saveFailed: 'Check that your phone has free storage, then try again.',
    actionFailed: 'That didn’t open. You can allow location in your phone’s settings.',
  },
  onboarding: {
    title: 'See if air pressure affects your ears',
    message:
      'Stillpoint reads your phone’s own pressure sensor, if it has one. Your location keeps readings from different places apart.',
    coarse: 'Saved only to about 10 km (6 miles)',
    foregroundOnly: 'Only while the app is open',
    motionPrompt: 'The sensor also needs Motion & Fitness access, which is asked for later',
    changeable: 'Change it any time in your phone’s settings',
  },
  checking: 'Checking the pressure…',
  turnOnLocation: 'Turn on location',
};
