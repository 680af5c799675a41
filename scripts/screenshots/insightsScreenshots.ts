import type { Screenshot } from './Screenshot';

export const insightsScreenshots: Screenshot[] = [];
