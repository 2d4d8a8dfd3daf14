// Renders the app on a test league and opens League Detail.
import { pressControls, renderApp, type RenderedApp } from './renderApp';
import type { TestLeague } from './testLeagues';

/** Then presses the controls with `labels`, in turn. */
export async function openLeague(
  league: TestLeague,
  ...labels: (string | RegExp)[]
): Promise<RenderedApp> {
  const app = await renderApp({ storage: league });
  await pressControls('Leagues', /, \d+ players? · \d+ match(es)?$/, ...labels);
  return app;
}
