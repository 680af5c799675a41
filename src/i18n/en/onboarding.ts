export const onboarding = {
  tagline: 'A private record of your Ménière’s: episodes, hearing and triggers.',
  disclaimerTitle: 'Stillpoint does not diagnose',
  disclaimer:
    'It does not replace your clinician. For sudden hearing loss, weakness or slurred speech, get emergency care.',
  accept: 'I understand',
  stepCount: 'Step %{stepNumber} of %{stepCount}',
  example: 'Example',
  notifications: {
    title: 'Keep the timer on your lock screen',
    message:
      'See how long an episode has lasted without unlocking your phone, and get a reminder when medicine is due.',
    private: 'The timer never names a symptom',
    onlyYours: 'Only reminders that you set',
    changeable: 'Change it any time in Settings',
    allow: 'Turn on notifications',
  },
};
