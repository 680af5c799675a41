export const more = {
  ask: 'Ask',
  export: 'Export for your clinician',
  hearingTests: 'Hearing tests',
  treatments: 'Treatments',
  helpCard: 'Help card',
  articles: 'Articles',
  health: 'Health data',
  sync: 'Cloud sync',
  settings: 'Settings',
};
