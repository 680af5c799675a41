export const today = {
  dailyLog: {
    notYet: 'Not yet',
    prompt: 'Salt, sleep and more',
    complete: 'All logged',
    oneMissing: '%{factor} not logged',
    severalMissing: '%{count} left to log',
    start: 'Start log',
    finish: 'Finish log',
    edit: 'Edit log',
  },
  earCheck: {
    notYet: 'Not yet',
    prompt: 'Takes 10 seconds',
    done: 'Done',
    doneAt: 'Checked at %{time}',
    check: 'Check',
    start: 'Check ears',
    again: 'Check again',
  },
};
