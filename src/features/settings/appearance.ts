import { z } from 'zod';

import { defineDeviceValue } from '~/state/deviceValue';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const appearanceValue = defineDeviceValue('appearance', z.enum(APPEARANCES), 'system');
