import type { Browser } from '@playwright/test';

const PHONES_PER_SHEET = 5;

export interface LabelledImage {
  label: string;
  png: Buffer;
}

function buildSheetHtml(images: LabelledImage[], phoneWidth: number): string {
  const figures = images.map(
    ({ label, png }) =>
      `<figure><figcaption>${label}</figcaption><img src="data:image/png;base64,${png.toString('base64')}"></figure>`,
  );
  return `<!doctype html>
    <style>
      body { margin: 0; padding: 16px 24px 24px; width: max-content; display: flex; gap: 24px; background: #d9dde6; }
      figure { margin: 0; width: ${phoneWidth}px; }
      figcaption { padding: 0 0 10px 12px; font: 600 15px sans-serif; color: #0f172a; }
      img { display: block; width: 100%; border-radius: 20px; }
    </style>
    ${figures.join('')}`;
}

/** Writes the images side by side to `<pathPrefix>.<number>.png`, and returns those paths. */
export async function writeContactSheets(
  browser: Browser,
  images: LabelledImage[],
  { pathPrefix, phoneWidth }: { pathPrefix: string; phoneWidth: number },
): Promise<string[]> {
  const page = await browser.newPage();
  const sheetPaths: string[] = [];
  for (let index = 0; index < images.length; index += PHONES_PER_SHEET) {
    const path = `${pathPrefix}.${sheetPaths.length + 1}.png`;
    await page.setContent(
      buildSheetHtml(images.slice(index, index + PHONES_PER_SHEET), phoneWidth),
    );
    await page.locator('body').screenshot({ path });
    sheetPaths.push(path);
  }
  await page.close();
  return sheetPaths;
}
