import { expect, type Page } from '@playwright/test';

import { countColors } from '../../server/test/pixel-colors.ts';

/** Flat surfaces have a few levels of red; text, lines and photographs have many. */
const MAX_BLANK_RED_LEVEL_COUNT = 12;

export async function expectRedOnBlack(screenshot: Uint8Array, name: string) {
  const { greenOrBluePixelCount, redLevelCount } =
    await countColors(screenshot);
  expect
    .soft(greenOrBluePixelCount, `pixels with green or blue in ${name}`)
    .toBe(0);
  expect
    .soft(redLevelCount, `levels of red in ${name}`)
    .toBeGreaterThan(MAX_BLANK_RED_LEVEL_COUNT);
}

/** The middle third of a picture, which no chip or panel covers. */
async function capturePictureCenter(page: Page, name: string | RegExp) {
  const clip = await page
    .getByRole('img', { name })
    .last()
    .evaluate((picture) => {
      const { x, y, width, height } = picture.getBoundingClientRect();
      return {
        x: x + width / 3,
        y: y + height / 3,
        width: width / 3,
        height: height / 3,
      };
    });
  return page.screenshot({ clip });
}

/** Resolves once the picture has been drawn, which changes no DOM in the case of a canvas. */
export function waitForPicture(page: Page, name: string | RegExp) {
  const countRedLevels = async () =>
    (await countColors(await capturePictureCenter(page, name))).redLevelCount;
  return expect
    .poll(countRedLevels, `levels of red in the picture ${name}`)
    .toBeGreaterThan(MAX_BLANK_RED_LEVEL_COUNT);
}
