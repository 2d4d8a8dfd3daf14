// Renders the whole app on fake services, real SQL and fake timers, and drives it as a user does.
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import type { Services } from '@/services/services';

import { createFakeServices } from './fakeServices';
import { createTestStorage, type TestStorage } from './testStorage';

export const TEST_START_TIME = new Date('2027-01-10T20:00:00Z');

export interface RenderedApp extends TestStorage {
  services: Services;
  /** Starts the app again on the same database. Nothing is saved on the way out. */
  forceQuitAndRelaunch(): Promise<void>;
}

interface RenderOptions {
  /** A database prepared by the test. */
  storage?: TestStorage;
  services?: Partial<Services>;
}

/** Runs pending promises and the timers due within `durationMs`. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets a write, the reload that follows it and the resulting render finish. */
export async function flushUpdates(): Promise<void> {
  for (let round = 0; round < 3; round += 1) await advanceTime(1);
}

/** Presses the visible control with that label. Time barely moves, so input locks stay on. */
export async function pressControl(label: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByLabelText(label));
  await flushUpdates();
}

/** Presses each control in turn, a second apart. */
export async function pressControls(...labels: (string | RegExp)[]): Promise<void> {
  for (const label of labels) {
    await pressControl(label);
    await advanceTime(1000);
  }
}

export async function typeText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

export async function renderApp(options: RenderOptions = {}): Promise<RenderedApp> {
  const storage = options.storage ?? (await createTestStorage());
  const services = { ...createFakeServices(storage.connection), ...options.services };
  jest.useFakeTimers({ now: TEST_START_TIME });

  async function launchApp(): Promise<void> {
    render(<App services={services} />);
    await flushUpdates();
  }

  await launchApp();
  return {
    ...storage,
    services,
    async forceQuitAndRelaunch() {
      storage.connection.beforeStatement = () => {
        throw new Error('the process has been killed');
      };
      screen.unmount();
      await flushUpdates();
      storage.connection.beforeStatement = null;
      await launchApp();
    },
  };
}
