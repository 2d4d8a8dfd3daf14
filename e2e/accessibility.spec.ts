import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { allScenes } from './scenes/allScenes';
import { ANIMATION_TIMEOUT_MS, runScene } from './scenes/scene';

const CONTRAST_AND_NAMING_RULES = [
  'color-contrast',
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'image-alt',
  'label',
  'link-name',
  'role-img-alt',
  'select-name',
  'svg-img-alt',
];

async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ runOnly: CONTRAST_AND_NAMING_RULES, resultTypes: ['violations'] })
    .setLegacyMode()
    .exclude('[aria-hidden="true"]')
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function findSmallControls(page) {
  const roles = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'];
  const selector = `:is(${roles.map((role) => `[role="${role}"]`)}, select, textarea)`;
  return page
    .locator(`${selector}:not([aria-hidden="true"] *):visible`)
    .evaluateAll((controls) =>
      controls
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 48)
        .map((control) => `under 48 dp: ${control.ariaLabel}`),
    );
}

test.use({ viewport: { width: 360, height: 640 } });

for (const themeName of ['light', 'dark', 'oled']) {
  for (const scene of allScenes) {
    test(`${scene.name} is accessible in the ${themeName} theme`, async ({ page }) => {
      await runScene(page, scene, { themeName, language: 'en' }, async (stateName) => {
        await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
        const problems = [...(await findAxeViolations(page)), ...(await findSmallControls(page))];
        expect.soft(problems, stateName).toEqual([]);
      });
    });
  }
}
