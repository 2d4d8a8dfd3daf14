// Finds and presses the app's controls by their accessibility labels.
import type { Locator, Page } from '@playwright/test';

/** Covered screens stay in the page, so this keeps to what a screen reader can reach. */
export function getControl(page: Page, label: string | RegExp): Locator {
  return page
    .getByLabel(label, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *, [role="radiogroup"]):visible'));
}

export async function pressControls(page: Page, ...labels: (string | RegExp)[]): Promise<void> {
  for (const label of labels) await getControl(page, label).first().click();
}

/** A pattern for labels that begin with `text`. */
export function matchPrefix(text: string): RegExp {
  return new RegExp(`^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}
