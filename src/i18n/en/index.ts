import { articles } from './articles';
import { ask } from './ask';
import { backup } from './backup';
import { charts } from './charts';
import { common } from './common';
import { dailyLog } from './dailyLog';
import { earCheck } from './earCheck';
import { episodes } from './episodes';
import { exporting } from './exporting';
import { health } from './health';
import { hearing } from './hearing';
import { help } from './help';
import { history } from './history';
import { insights } from './insights';
import { legal } from './legal';
import { medications } from './medications';
import { more } from './more';
import { onboarding } from './onboarding';
import { paywall } from './paywall';
import { records } from './records';
import { reminders } from './reminders';
import { report } from './report';
import { settings } from './settings';
import { streak } from './streak';
import { sync } from './sync';
import { today } from './today';
import { treatments } from './treatments';
import { triggers } from './triggers';
import { weather } from './weather';

export const en = {
  articles,
  ask,
  backup,
  charts,
  common,
  dailyLog,
  earCheck,
  episodes,
  exporting,
  health,
  hearing,
  help,
  history,
  insights,
  legal,
  medications,
  more,
  onboarding,
  paywall,
  records,
  reminders,
  report,
  settings,
  streak,
  sync,
  today,
  treatments,
  triggers,
  weather,
};
