import type { Screenshot } from './Screenshot';

export const exportScreenshots: Screenshot[] = [];
