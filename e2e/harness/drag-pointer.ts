import type { Locator } from '@playwright/test';

const DRAG_STEP_COUNT = 12;

/** Drags from the center of `locator` by `offset`, in CSS pixels. */
export async function dragPointer(
  locator: Locator,
  offset: { x: number; y: number },
) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  const { mouse } = locator.page();
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + offset.x, y + offset.y, { steps: DRAG_STEP_COUNT });
  await mouse.up();
}
