import { expect, test } from '@playwright/test';

import { createRandom } from '../dev/sampleData/random';
import { getControl, pressControls } from './support/controls';
import { launchPersistentBrowser } from './support/persistentBrowser';

const KILL_COUNT = Number(process.env.KILL_COUNT ?? 3);
const POINTS_PER_GAME = 40;
/** Shorter than the lock after a game, so that a round cannot win more than one vaca. */
const MAX_KILL_DELAY_MS = 450;

/** Only team A scores, one stone a tap, so this is the number of taps that were saved. */
function countTaps(panelLabel) {
  const [stones, vacas] = panelLabel.match(/\d+/g).map(Number);
  return vacas * POINTS_PER_GAME + stones;
}

/** Taps faster than the database commits, and logs each score as it is shown. */
function startFastScoring() {
  const findControl = (selector) => [...document.querySelectorAll(selector)].at(-1);
  const panel = findControl('[aria-label^="Team A: "]');
  new MutationObserver(() => console.info(panel.ariaLabel)).observe(panel, { attributes: true });
  setInterval(() => findControl('[aria-label="Add 1 to Team A"]').click(), 4);
}

async function expectLogToEndAt(page, tapCount) {
  const stones = ((tapCount - 1) % POINTS_PER_GAME) + 1;
  await pressControls(page, 'Actions');
  await expect(getControl(page, /^\d+:\d\d, /).first()).toHaveAttribute(
    'aria-label',
    new RegExp(`, ${stones}–0(, Vaca)?$`),
  );
  await expect(page.getByRole('heading', { name: /^Game/ }).first()).toHaveText(
    `Game ${Math.ceil(tapCount / POINTS_PER_GAME)}`,
  );
  await pressControls(page, 'Done');
}

test(`every shown score survives ${KILL_COUNT} kills during fast scoring`, async () => {
  test.setTimeout(KILL_COUNT * 60_000);
  const profileDirectory = test.info().outputPath('profile');
  const random = createRandom(1745);
  let browser = await launchPersistentBrowser(profileDirectory);
  await pressControls(browser.page, 'New match', 'Start');

  for (let round = 0; round < KILL_COUNT; round += 1) {
    let shownTapCount = 0;
    browser.page.on('console', (message) => {
      if (message.text().startsWith('Team A: ')) shownTapCount = countTaps(message.text());
    });
    await getControl(browser.page, 'Add 1 to Team A').click({ trial: true });
    await browser.page.evaluate(startFastScoring);
    await expect.poll(() => shownTapCount, { intervals: [5] }).toBeGreaterThan(0);
    await browser.page.waitForTimeout(random.getInteger(0, MAX_KILL_DELAY_MS));
    await browser.kill();

    browser = await launchPersistentBrowser(profileDirectory);
    await pressControls(browser.page, 'Resume');
    const panel = getControl(browser.page, /^Team A: /);
    const savedTapCount = countTaps(await panel.getAttribute('aria-label'));
    expect(savedTapCount, `round ${round}`).toBeGreaterThanOrEqual(shownTapCount);
    await expectLogToEndAt(browser.page, savedTapCount);

    if (savedTapCount >= POINTS_PER_GAME) {
      await pressControls(browser.page, 'More options', 'Abandon', 'Abandon', /^Play again/);
    }
  }
  await browser.kill();
});
