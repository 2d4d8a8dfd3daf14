import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { nativeSharing } from '@/services/device/sharing';

import { FAKE_FIX } from '../fakeServices';
import { insertLeague, insertRecordedMatch, savePastMatch } from '../historyFixtures';
import { advanceTime, pressControls, renderApp, typeText } from '../renderApp';
import { failStatements } from '../sqlJsConnection';
import { createOrdagos, createPlayerChoices, createTestStorage } from '../testStorage';

const MATCH_CARD = /^.+ \d, .+ \d, /;

/** Primos win 2–1: 30–7, then a lost órdago, then a won one. */
const COMMANDS = [
  { type: 'awardLance', team: 'B', lance: 'grande', stones: 7 },
  { type: 'awardLance', team: 'B', lance: 'chica', stones: 10 },
  { type: 'undo' },
  { type: 'awardLance', team: 'A', lance: 'pares', stones: 30 },
  { type: 'addStones', team: 'A', stones: 2 },
  ...createOrdagos('BA'),
];

let storage;

beforeEach(async () => {
  storage = await createTestStorage();
});

async function saveLeagueMatch() {
  const setup = {
    leagueId: await insertLeague(storage, 'Winter'),
    teamAPlayers: createPlayerChoices('Ane', 'Luis'),
    teamBPlayers: createPlayerChoices('Marta', 'Jon'),
    pointsPerGame: 30,
    vacasToWin: 2,
  };
  return savePastMatch(storage, setup, COMMANDS);
}

async function openMatchDetail(services = {}) {
  const app = await renderApp({ storage, services });
  await pressControls('History', MATCH_CARD);
  return app;
}

describe('a finished match', () => {
  beforeEach(async () => {
    await saveLeagueMatch();
    await openMatchDetail();
  });

  test('shows its result, players, settings and duration', () => {
    expect(screen.getByLabelText('Primos 2–1 Peña')).toBeOnTheScreen();
    expect(screen.getByLabelText('Winner: Primos, Ane, Luis')).toBeOnTheScreen();
    expect(screen.getByLabelText('Peña, Marta, Jon')).toBeOnTheScreen();
    expect(screen.getByText('Winter')).toBeOnTheScreen();
    expect(screen.getByText('30 points · First to 2 · 3 min')).toBeOnTheScreen();
  });

  test('charts the first game, and then the chosen one', async () => {
    expect(screen.getByLabelText('Game 1: Primos 30, Peña 7. Won by Primos')).toBeOnTheScreen();

    await pressControls('Game 2');

    expect(screen.getByLabelText('Game 2: Primos 2, Peña 0. Órdago won by Peña')).toBeOnTheScreen();
  });

  test('leaves undone actions out of the stones by lance', () => {
    expect(screen.getByLabelText('Grande: Primos 0, Peña 7')).toBeOnTheScreen();
    expect(screen.getByLabelText('Chica: Primos 0, Peña 0')).toBeOnTheScreen();
  });

  test('logs each action with its time, team, lance, stones and score', () => {
    expect(screen.getByLabelText('0:30, Peña, Grande, +7, 0–7')).toBeOnTheScreen();
    expect(screen.getByLabelText('1:00, Peña, Chica, +10, 0–17, undone')).toBeOnTheScreen();
    expect(screen.getByText('Game 3')).toBeOnTheScreen();
  });

  test('keeps the same notes field, and its text, through an autosave', async () => {
    const notesField = screen.getByLabelText('Notes');
    await typeText('Notes', 'Dos reyes');

    await advanceTime(1000);

    expect(screen.getByLabelText('Notes') === notesField).toBe(true);
    expect(notesField).toHaveDisplayValue('Dos reyes');
    expect(storage.connection.selectRows('SELECT notes FROM matches')).toEqual([
      { notes: 'Dos reyes' },
    ]);
  });

  test('keeps notes that were typed just before leaving', async () => {
    await typeText('Notes', 'Dos reyes');

    await pressControls('Back', MATCH_CARD);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Dos reyes');
  });

  test('counts the characters of the notes only near the limit', async () => {
    await typeText('Notes', 'x'.repeat(100));
    expect(screen.queryByText(/\/2000/)).not.toBeOnTheScreen();

    await typeText('Notes', 'x'.repeat(1900));

    expect(screen.getByText('1900/2000')).toBeOnTheScreen();
  });

  test('renames a team here and in History', async () => {
    await pressControls('More options', 'Rename teams');
    await typeText('Team A', ' Los Tíos ');
    await pressControls('Save');
    expect(screen.getByLabelText('Los Tíos 2–1 Peña')).toBeOnTheScreen();

    await pressControls('Back');

    expect(screen.getByLabelText(/^Los Tíos 2, Peña 1/)).toBeOnTheScreen();
  });
});

test('an abandoned match says where it stopped', async () => {
  await savePastMatch(storage, {}, [
    ...createOrdagos('A'),
    { type: 'addStones', team: 'B', stones: 5 },
  ]);

  await openMatchDetail();

  expect(screen.getByText('Abandoned in game 2, at 0–5')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Winner/)).not.toBeOnTheScreen();
});

test('a match abandoned before its first stone has an empty log and no chart', async () => {
  await savePastMatch(storage, {}, []);

  await openMatchDetail();

  expect(screen.getByText('Nothing was scored in this match.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Games')).not.toBeOnTheScreen();
});

test('a recorded result has no log, chart, duration or location', async () => {
  await insertRecordedMatch(storage);

  await openMatchDetail();

  expect(screen.getByText('Recorded result')).toBeOnTheScreen();
  expect(screen.getByLabelText('Correct result')).toBeOnTheScreen();
  expect(screen.queryByText(/Actions|Game 1|\d min|No location/)).not.toBeOnTheScreen();
});

test('only the first rows of a long log are rendered', async () => {
  const correctedStone = [
    { type: 'addStones', team: 'A', stones: 1 },
    { type: 'subtractStone', team: 'A' },
  ];
  await savePastMatch(storage, {}, Array(200).fill(correctedStone).flat());

  await openMatchDetail();

  expect(screen.getAllByLabelText(/^\d+:\d\d.*, Primos, /).length).toBeLessThan(60);
});

test('a failed load is explained, and Retry shows the match', async () => {
  await savePastMatch(storage);
  await renderApp({ storage });
  failStatements(storage.connection, /FROM actions/);
  await pressControls('History', MATCH_CARD);
  expect(screen.getByText('Could not load this')).toBeOnTheScreen();

  storage.connection.beforeStatement = null;
  await pressControls('Retry');

  expect(screen.getByLabelText('Primos 3–1 Peña')).toBeOnTheScreen();
});

test('a match that no longer exists says so', async () => {
  await savePastMatch(storage);
  await renderApp({ storage });
  await pressControls('History');
  storage.connection.sqlite.exec('DELETE FROM matches');

  await pressControls(MATCH_CARD);

  expect(screen.getByText('This match has been deleted.')).toBeOnTheScreen();
});

describe('Share summary', () => {
  test('sends the result and each game, without the coordinates or the notes', async () => {
    const matchId = await saveLeagueMatch();
    await storage.repositories.matches.saveLocation(matchId, FAKE_FIX);
    await storage.repositories.matches.saveNotes(matchId, 'A private note');
    const { services } = await openMatchDetail();

    await pressControls('Share summary');

    const expectedLines = [
      'Primos 2–1 Peña',
      'Winner: Primos',
      '',
      'Primos: Ane, Luis',
      'Peña: Marta, Jon',
      '',
      'Game 1: 30–7, Primos',
      'Game 2: 2–0, Peña (órdago)',
      'Game 3: 0–0, Primos (órdago)',
      '',
      expect.stringMatching(/^Mus · \d January 2027$/),
      'Winter',
      '30 points · First to 2 · 3 min',
    ];
    expect(services.sharing.shareText.mock.lastCall[0].split('\n')).toEqual(expectedLines);
  });

  test('a cancelled share shows no error and can be repeated', async () => {
    await savePastMatch(storage);
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
    await openMatchDetail({ sharing: nativeSharing });

    await pressControls('Share summary', 'Share summary');

    expect(share).toHaveBeenCalledTimes(2);
    expect(screen.queryByText('Could not share')).not.toBeOnTheScreen();
  });

  test('a share sheet that cannot open is reported', async () => {
    await savePastMatch(storage);
    await openMatchDetail({
      sharing: { shareText: jest.fn().mockRejectedValue(new Error('no activity')) },
    });

    await pressControls('Share summary');

    expect(screen.getByText('Could not share')).toBeOnTheScreen();
  });
});

test.each(["'; DROP TABLE a;--", '{{team}} {{x}} $&', '$t(common.back)', '**%_** <b>🃏</b>'])(
  '%s stays text in names, notes and the summary',
  async (text) => {
    const notes = `${text}\n"Pen\u0303a"`;
    await savePastMatch(storage, { teamAName: text, teamAPlayers: createPlayerChoices(text) });
    const app = await openMatchDetail();
    await typeText('Notes', notes);
    await advanceTime(1000);

    await app.forceQuitAndRelaunch();
    await pressControls('History', MATCH_CARD, 'Share summary');

    expect(screen.getByLabelText('Notes').props.value).toBe(notes);
    expect(screen.getByText(`Órdago won by ${text}`)).toBeOnTheScreen();
    expect(app.services.sharing.shareText.mock.lastCall[0]).toContain(
      `${text} 3–1 Peña\nWinner: ${text}\n\n${text}: ${text}\n`,
    );
  },
);
