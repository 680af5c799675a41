import type { Screenshot } from './Screenshot';

export const syncScreenshots: Screenshot[] = [];
