import type { PageLayout } from '~/services/files/FileService';

const MARGIN = 42;
const A4: PageLayout = { width: 595, height: 842, margin: MARGIN };
const LETTER: PageLayout = { width: 612, height: 792, margin: MARGIN };

/** The regions for which Unicode CLDR gives US Letter as the paper size. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPageLayout(regionCode: string | null): PageLayout {
  return LETTER_REGIONS.includes(regionCode ?? '') ? LETTER : A4;
}
