import type { Screenshot } from './Screenshot';

export const medicationScreenshots: Screenshot[] = [];
