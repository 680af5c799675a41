import { z } from 'zod';

import { defineDeviceValue } from '~/state/deviceValue';

export const isOnboardedValue = defineDeviceValue('isOnboarded', z.boolean(), false);
