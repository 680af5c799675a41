/** Text that the operating system shows. app.config.ts reads it at build time. */
export const native = {
  locationUsage:
    'Stillpoint uses your approximate location so that it only compares air pressure readings from the same place.',
  motionUsage: 'Stillpoint reads your phone’s barometer to show air pressure beside your episodes.',
  healthReadUsage:
    'Stillpoint shows sleep, activity, heart, noise and diet data beside your episodes, and fills in sleep and caffeine in your daily log.',
  healthWriteUsage: 'Stillpoint only reads from Health. It never adds or changes anything there.',
  widgetName: 'Start episode',
  widgetDescription: 'Start the timer with one tap.',
};
