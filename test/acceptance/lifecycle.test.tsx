import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { advanceTime, flushUpdates, pressControl, pressControls } from '../renderApp';
import { getStones, renderScoreboard } from '../renderScoreboard';

const getSavedSeconds = ({ connection }) =>
  Math.floor(connection.selectRows('SELECT activeMs FROM matches')[0].activeMs / 1000);

async function setAppState(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
  await flushUpdates();
}

// Opening the Scoreboard in these tests takes one second of match time.
test('the time is saved on leaving the Scoreboard, and stops there', async () => {
  const app = await renderScoreboard();
  await advanceTime(9000);

  await pressControls('Back');
  await advanceTime(60_000);
  await pressControl('Resume');

  expect(getSavedSeconds(app)).toBe(10);
  expect(screen.getByText('to 40 · 0:10')).toBeOnTheScreen();
});

test('time in the background is not counted', async () => {
  const app = await renderScoreboard();

  await setAppState('background');
  await advanceTime(60_000);
  await setAppState('active');
  await advanceTime(2000);
  await pressControl('Add 1 to Team A');

  expect(getSavedSeconds(app)).toBe(3);
});

test('the screen stays awake only while the Scoreboard is open', async () => {
  const { services } = await renderScoreboard();

  await pressControls('Back');

  expect(services.keepAwake.setActive.mock.calls).toEqual([[true], [false]]);
});

test('a timer tick renders no key or panel again', async () => {
  await renderScoreboard();
  const getRenderedProps = () =>
    ['Add 1 to Team A', 'Team A: 0 stones, 0 vacas', 'Actions'].map(
      (label) => screen.getByLabelText(label).props,
    );
  const propsBefore = getRenderedProps();

  await advanceTime(3000);

  expect(screen.getByText('to 40 · 0:04')).toBeOnTheScreen();
  getRenderedProps().forEach((props, index) => expect(props).toBe(propsBefore[index]));
});

test('a render error shows the recovery screen, and the match resumes', async () => {
  const { services } = await renderScoreboard();
  await pressControls('Add 5 to Team B', 'Back');
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  services.keepAwake.setActive.mockImplementationOnce(() => {
    throw new Error('injected failure in the Scoreboard');
  });

  await pressControls('Resume');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await pressControls('Back to the table', 'Resume');

  expect(getStones()).toEqual([0, 5]);
  consoleError.mockRestore();
});
