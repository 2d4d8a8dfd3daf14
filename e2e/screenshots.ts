// Saves every state of every scene to dist/screenshots/<theme>-<language>-<size>/.
import { test } from '@playwright/test';

import { allScenes } from './scenes/allScenes';
import { ANIMATION_TIMEOUT_MS, runScene } from './scenes/scene';

/** The last size is the one that the scene continues in. */
const VIEWPORTS = [
  { width: 844, height: 390 },
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];

for (const language of ['en', 'es'] as const) {
  test.describe(() => {
    test.use({ locale: language });
    for (const themeName of ['light', 'dark', 'oled'] as const) {
      for (const scene of allScenes) {
        test(`${scene.name} ${themeName}-${language}`, async ({ page }) => {
          await runScene(page, scene, { themeName, language }, async (stateName) => {
            for (const { width, height } of VIEWPORTS) {
              await page.setViewportSize({ width, height });
              await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
              const directory = `dist/screenshots/${themeName}-${language}-${width}x${height}`;
              await page.screenshot({ path: `${directory}/${scene.name}-${stateName}.png` });
            }
          });
        });
      }
    }
  });
}
