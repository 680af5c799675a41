import type { Screenshot } from './Screenshot';

export const triggerScreenshots: Screenshot[] = [];
