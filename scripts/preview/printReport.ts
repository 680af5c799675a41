import type { Browser } from 'playwright-core';

import type { PageLayout } from '~/services/files/FileService';

const POINTS_PER_INCH = 72;

const formatLength = (points: number) => `${points / POINTS_PER_INCH}in`;

/** Prints a report's HTML to a PDF in Chromium, the engine of Android's WebView. */
export async function printReport(
  browser: Browser,
  { html, page: layout }: { html: string; page: PageLayout },
): Promise<Buffer> {
  const page = await browser.newPage();
  try {
    await page.setContent(html);
    const margin = formatLength(layout.margin);
    return await page.pdf({
      width: formatLength(layout.width),
      height: formatLength(layout.height),
      margin: { top: margin, right: margin, bottom: margin, left: margin },
    });
  } finally {
    await page.close();
  }
}
