import {
  fillField,
  openTab,
  pressControl,
  waitForText,
  type Screenshot,
  type Step,
} from './Screenshot';

/** It has a valid checksum and belongs to no account. */
const UNREGISTERED_KEY = '0000-0000-0000-0000-0000-0000-00VM-E27Z';

const PRO = 'scenario=one-entry&tier=pro';

const goBack = pressControl('Back');
const openSync = [openTab('More'), pressControl(/Cloud sync/)];
const openSettings = [goBack, pressControl(/Settings/)];
const pressTurnOn = [...openSync, pressControl('Turn on sync')];
const showNewKey = [...pressTurnOn, waitForText('Save or share key')];
const turnOn = [...showNewKey, goBack];
const openJoin = [...openSync, pressControl(/Join with a sync key/)];

function submitKey(syncKey: string): Step[] {
  return [...openJoin, fillField('Sync key', syncKey), pressControl(/^Join$/)];
}

function defineFault(flag: string, steps: Step[], expectedText: string | RegExp): Screenshot {
  return {
    name: flag,
    query: `${PRO}&flags=${flag}`,
    steps: [...steps, waitForText(expectedText)],
  };
}

export const syncScreenshots: Screenshot[] = [
  { name: 'sync-locked', query: 'scenario=empty', steps: openSync },
  { name: 'sync-off', query: PRO, steps: openSync },
  { name: 'sync-offline', query: `${PRO}&isOnline=false`, steps: pressTurnOn },
  { name: 'sync-key', query: PRO, steps: showNewKey },
  { name: 'sync-on', query: PRO, steps: [...turnOn, waitForText('Up to date')] },
  { name: 'sync-settings', query: PRO, steps: [...turnOn, ...openSettings] },
  { name: 'sync-turn-off', query: PRO, steps: [...turnOn, pressControl('Turn off sync')] },
  {
    name: 'sync-paused',
    query: PRO,
    steps: [...turnOn, pressControl('Turn off sync'), pressControl(/^Turn off$/)],
  },
  { name: 'sync-delete', query: PRO, steps: [...turnOn, pressControl('Delete synced copy')] },
  {
    name: 'sync-uploading',
    query: 'scenario=paid&flags=sync-stalled',
    steps: [...turnOn, waitForText(/2,400 of/)],
  },
  { name: 'sync-join', query: 'scenario=empty', steps: openJoin },
  {
    name: 'sync-join-mistyped',
    query: 'scenario=empty',
    steps: submitKey(UNREGISTERED_KEY.replace('0', '7')),
  },
  { name: 'sync-join-unknown', query: 'scenario=empty', steps: submitKey(UNREGISTERED_KEY) },
  {
    name: 'sync-start-over',
    query: `${PRO}&flags=sync-purchase-in-use`,
    steps: [...pressTurnOn, pressControl('I’ve lost my key')],
  },
  defineFault('sync-unconfigured', openSync, 'Sync isn’t available'),
  defineFault('sync-slow', pressTurnOn, 'Turning on…'),
  defineFault('sync-timeout', pressTurnOn, 'Sync is still off'),
  defineFault('sync-refused', [...pressTurnOn, ...openSettings], 'Sync is still off'),
  defineFault('sync-purchase-in-use', pressTurnOn, 'Sync is still off'),
  defineFault('sync-outage', turnOn, 'Couldn’t sync'),
  defineFault('sync-expired', turnOn, 'Your subscription has ended'),
  defineFault('sync-tampered', turnOn, /couldn’t be read/),
  defineFault('sync-newer', turnOn, /newer version/),
  defineFault('sync-deleted', [...pressTurnOn, waitForText('Sync key'), goBack], /was deleted/),
  defineFault(
    'sync-undeletable',
    [...turnOn, pressControl('Delete synced copy'), pressControl('Delete from the cloud')],
    /still to be deleted/,
  ),
];
