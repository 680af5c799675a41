export const help = {
  title: 'I’m having a vertigo attack.',
  explanation: 'I have Ménière’s disease.\nI am not drunk.',
  steps: {
    sit: 'Help me sit or\u00A0lie\u00A0down.',
    still: 'Keep me still.',
    stay: 'Stay with me.',
  },
  emergencyTitle: 'Call emergency services',
  emergencySigns:
    'if I faint, am hurt, or have slurred speech, a drooping face, a weak arm, a severe headache or sudden hearing loss.',
  call: 'Call %{name}',
  callFailed: 'This device can’t place the call. The number is %{phoneNumber}.',
};
