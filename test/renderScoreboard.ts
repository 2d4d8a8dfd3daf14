// Opens the app on the Scoreboard of a prepared match.
import { screen } from '@testing-library/react-native';

import type { Command } from '@/domain/command';
import type { MatchSetup } from '@/domain/matchSetup';
import type { Settings } from '@/domain/settings';
import type { Services } from '@/services/services';

import { pressControls, renderApp, type RenderedApp } from './renderApp';
import { createTestStorage, playMatch } from './testStorage';

interface ScoreboardOptions {
  setup?: Partial<MatchSetup>;
  commands?: Command[];
  settings?: Partial<Settings>;
  services?: Partial<Services>;
}

export async function renderScoreboard(options: ScoreboardOptions = {}): Promise<RenderedApp> {
  const storage = await createTestStorage();
  await playMatch(storage, options.setup ?? {}, options.commands);
  await storage.repositories.settings.updateSettings(options.settings ?? {});
  const app = await renderApp({ storage, services: options.services });
  await pressControls('Resume');
  return app;
}

/** The labels of the two panels, such as "Team A: 28 stones, 1 vaca". */
export function getPanelLabels(): string[] {
  return screen.getAllByLabelText(/: \d+ stones?, /).map(({ props }) => props['aria-label']);
}

export function getStones(): number[] {
  return getPanelLabels().map((label) => Number(/: (\d+) stone/.exec(label)?.[1]));
}

/** The entries of the open log without their times, newest first. */
export function getLogLabels(): string[] {
  return screen
    .getAllByLabelText(/^\d+:\d\d, /)
    .map(({ props }) => props['aria-label'].replace(/^\S+ /, ''));
}
