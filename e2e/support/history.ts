// Finds and swipes the match cards of History.
import type { Locator, Page } from '@playwright/test';

import { getControl } from './controls';

/** A card's label begins with each team's name and vacas, in either language. */
export function getMatchCards(page: Page): Locator {
  return getControl(page, /^.+ \d, .+ \d, /).and(page.getByRole('button'));
}

export async function swipeLeft(page: Page, card: Locator): Promise<void> {
  await card.hover();
  const box = await card.boundingBox();
  if (!box) throw new Error('card has no bounding box');
  await page.mouse.down();
  await page.mouse.move(box.x + 20, box.y + box.height / 2, { steps: 10 });
  await page.mouse.up();
}
