import { screen } from '@testing-library/react-native';

import rulesSource from '@assets/learn/en/rules.md';

import { pressControl, pressControls, renderApp, typeText } from '../renderApp';

const getHeading = (name) => screen.getByRole('heading', { name });

afterEach(() => jest.restoreAllMocks());

test('check 12: in airplane mode, opening Rules shows the full content', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('offline'));
  await renderApp();
  await pressControls('Learn', /^Rules,/);

  for (const pageSource of rulesSource.split(/^# /m).slice(1)) {
    const shownText = screen.root
      .findAll((node) => node.type === 'Text')
      .flatMap((node) => node.children.filter((child) => typeof child === 'string'))
      .join('');
    const expectedTexts = pageSource.replace(/```[^]*?```/g, '').match(/[A-Za-z][A-Za-z ,]+[a-z]/g);
    expect(expectedTexts.filter((text) => !shownText.includes(text))).toEqual([]);
    await pressControl(/^(Next|Done)$/);
  }
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('the guide goes forward and back one step', async () => {
  await renderApp();
  await pressControls('Learn', /^Beginner's Guide/);
  expect(screen.getByLabelText('Back one page')).toBeDisabled();

  await pressControls('Next', 'Next', 'Back one page');

  expect(screen.getByText('Step 2 of 13')).toBeOnTheScreen();
  expect(getHeading('Seats and the mano')).toBeOnTheScreen();
});

test('the guide remembers its step after a force-quit', async () => {
  const app = await renderApp();
  await pressControls('Learn', /^Beginner's Guide/, 'Contents', 'Chica');

  await app.forceQuitAndRelaunch();
  await pressControls('Learn', "Beginner's Guide, Continue at step 5 of 13");

  expect(getHeading('Chica')).toBeOnTheScreen();
});

test('a saved step beyond the end opens the last step, which covers Envido and Count hand', async () => {
  const app = await renderApp();
  await app.repositories.settings.updateSettings({ guidePageIndex: 99 });
  await app.forceQuitAndRelaunch();

  await pressControls('Learn', /^Beginner's Guide/);

  expect(getHeading('Keeping score in Duples')).toBeOnTheScreen();
  expect(screen.getByLabelText(/Grande: Envido.*Count hand/)).toBeOnTheScreen();
});

test('reading Rules leaves the step of the guide unchanged', async () => {
  await renderApp();

  await pressControls('Learn', /^Rules,/, 'Next', 'Back');

  expect(screen.getByText('Start with step 1 of 13')).toBeOnTheScreen();
});

test('search ignores case and accents and opens the section', async () => {
  await renderApp();
  await pressControls('Learn', /^Rules,/);

  await typeText('Search the rules', '  ORDAGO ');
  await pressControls('Órdago, Betting');

  expect(getHeading('Órdago')).toBeOnTheScreen();
  expect(screen.getByText('Page 4 of 10')).toBeOnTheScreen();
});

test('a search without results says so, and clearing it returns to the page', async () => {
  await renderApp();
  await pressControls('Learn', /^Rules,/, 'Next');

  await typeText('Search the rules', '{{x}} %');
  expect(screen.getByText('Nothing in the rules matches')).toBeOnTheScreen();
  await pressControls('Clear search');

  expect(screen.getByText('Page 2 of 10')).toBeOnTheScreen();
});

test('only the regional signals are marked as regional', async () => {
  await renderApp();
  await pressControls('Learn', /^Signals,/);
  expect(screen.getByText('Raise both eyebrows')).toBeOnTheScreen();
  expect(screen.queryByText('Regional')).toBeNull();

  await pressControls('Contents', 'Regional signals');

  expect(screen.getAllByText('Regional')).toHaveLength(4);
});

test('a Spanish phone reads and searches the Spanish rules', async () => {
  await renderApp({ services: { getLocaleTags: () => ['es-ES'] } });
  await pressControls('Aprender', /^Reglas,/);

  await typeText('Buscar en las reglas', 'empate');
  await pressControls('Empates, Los cuatro lances');

  expect(screen.getByText(/^Con cartas iguales gana/)).toBeOnTheScreen();
});
