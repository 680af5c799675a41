import { openTab, pressControl, waitForText, type Screenshot } from './Screenshot';

const OPEN_EXPORT = [openTab('More'), pressControl('Export for your clinician')];
const OPEN_BACKUP = [openTab('More'), pressControl('Settings'), pressControl('Back up or restore')];
const CREATE_BACKUP = [...OPEN_BACKUP, pressControl('Create a backup')];
const CHOOSE_BACKUP = [
  ...CREATE_BACKUP,
  pressControl('Yes, it’s saved'),
  pressControl('Choose a backup file'),
];

export const exportScreenshots: Screenshot[] = [
  { name: 'export-free', query: 'scenario=typical-year', steps: OPEN_EXPORT },
  { name: 'export-paid', query: 'scenario=paid', steps: OPEN_EXPORT },
  { name: 'export-empty', query: 'scenario=empty&tier=pro', steps: OPEN_EXPORT },
  {
    name: 'export-progress',
    query: 'scenario=paid&flags=stalled-print',
    steps: [...OPEN_EXPORT, pressControl('Share PDF'), waitForText('80%')],
  },
  {
    name: 'export-failure',
    query: 'scenario=paid&flags=full-disk',
    steps: [...OPEN_EXPORT, pressControl('Share PDF'), waitForText('free storage')],
  },
  { name: 'backup-none', query: 'scenario=typical-year', steps: OPEN_BACKUP },
  {
    name: 'backup-confirmation',
    query: 'scenario=typical-year',
    steps: [...CREATE_BACKUP, waitForText('Did you save')],
  },
  {
    name: 'backup-preview',
    query: 'scenario=typical-year',
    steps: [...CHOOSE_BACKUP, waitForText('Restore this backup?')],
  },
  {
    name: 'backup-restored',
    query: 'scenario=typical-year',
    steps: [...CHOOSE_BACKUP, pressControl(/^Restore$/), waitForText('Backup restored')],
  },
  {
    name: 'backup-truncated',
    query: 'scenario=typical-year&flags=truncated-file',
    steps: [...CHOOSE_BACKUP, waitForText('cut off')],
  },
];
