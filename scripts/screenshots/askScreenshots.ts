import type { Screenshot } from './Screenshot';

export const askScreenshots: Screenshot[] = [];
