import type { Screenshot } from './Screenshot';

export const diaryScreenshots: Screenshot[] = [{ name: 'today', query: 'scenario=typical-year' }];
