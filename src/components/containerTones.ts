import type { ColorRole } from '~/theme/palettes';

export const CONTAINER_TONES = {
  primary: { background: 'primaryContainer', foreground: 'primary' },
  neutral: { background: 'surfaceVariant', foreground: 'onSurfaceVariant' },
  success: { background: 'successContainer', foreground: 'success' },
  warning: { background: 'warningContainer', foreground: 'warning' },
} satisfies Record<string, { background: ColorRole; foreground: ColorRole }>;

export type ContainerTone = keyof typeof CONTAINER_TONES;
