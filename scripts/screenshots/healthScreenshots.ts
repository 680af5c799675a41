import type { Screenshot } from './Screenshot';

export const healthScreenshots: Screenshot[] = [];
