import type { Browser } from '@playwright/test';

const IMAGE_GAP = 12;

/** Returns one PNG with the PNG `images` side by side, each scaled to `imageWidth` points. */
export async function composeContactSheet(
  browser: Browser,
  images: Buffer[],
  imageWidth: number,
): Promise<Buffer> {
  const page = await browser.newPage({
    viewport: { width: images.length * (imageWidth + IMAGE_GAP) + IMAGE_GAP, height: 1 },
    deviceScaleFactor: 1.25,
  });
  const imageTags = images.map(
    (image) => `<img width="${imageWidth}" src="data:image/png;base64,${image.toString('base64')}">`,
  );
  await page.setContent(
    `<!doctype html><body style="display: flex; gap: ${IMAGE_GAP}px; margin: ${IMAGE_GAP}px; background: #777">${imageTags.join('')}`,
  );
  const contactSheet = await page.screenshot({ fullPage: true });
  await page.close();
  return contactSheet;
}
