import { fireEvent, screen } from '@testing-library/react-native';

import { HISTORY_PAGE_SIZE } from '@/services/storage/historyRepository';

import { insertLeague, insertRecordedMatch, savePastMatch } from '../historyFixtures';
import { advanceTime, flushUpdates, pressControl, pressControls, renderApp } from '../renderApp';
import { failStatements } from '../sqlJsConnection';
import { createOrdagos, createTestStorage } from '../testStorage';

const EMPTY_MESSAGE = 'No matches yet — start one from Play.';
const MATCH_CARD = /^Primos 3, Peña 1, won by Primos/;
const ANY_MATCH_CARD = /^.+ \d, .+ \d, /;

let storage;

beforeEach(async () => {
  storage = await createTestStorage();
});

async function openHistory() {
  await renderApp({ storage });
  await pressControls('History');
}

function listCardLabels() {
  return screen.queryAllByLabelText(ANY_MATCH_CARD).map(({ props }) => props.accessibilityLabel);
}

function countRows(table) {
  return storage.connection.selectRows(`SELECT * FROM ${table}`).length;
}

/** Jest has no layout to drag over, so this sends the event with which a swipe begins. */
async function swipeCard(label) {
  fireEvent(screen.getByLabelText(label), 'swipeableOpenStartDrag');
  await flushUpdates();
}

async function scrollList(offsetY) {
  fireEvent.scroll(screen.getAllByRole('button', { name: ANY_MATCH_CARD, disabled: false })[0], {
    nativeEvent: {
      contentOffset: { x: 0, y: offsetY },
      contentSize: { width: 400, height: 10_000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
  await advanceTime(1000);
}

async function insertNumberedMatches(matchCount) {
  for (let number = 1; number <= matchCount; number += 1) {
    await insertRecordedMatch(storage, { teamAName: `Pair ${number}` });
  }
}

test('acceptance check 1: on a fresh install History shows its empty state', async () => {
  await openHistory();

  expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  expect(listCardLabels()).toEqual([]);
});

test('the empty state leads to Play', async () => {
  await openHistory();

  await pressControl('Go to Play');

  expect(screen.getByLabelText('Play')).toBeSelected();
});

test('lists finished, abandoned and recorded matches newest first, under their months', async () => {
  await insertRecordedMatch(storage, { startedAt: '2026-12-15T12:00:00.000Z' });
  await savePastMatch(storage);
  await savePastMatch(storage, { teamAName: 'Abuelos' }, createOrdagos('A'));

  await openHistory();

  expect(listCardLabels()).toEqual([
    expect.stringMatching(/^Abuelos 1, Peña 0, Abandoned/),
    expect.stringMatching(/^Primos 3, Peña 1, won by Primos.*2 min$/),
    expect.stringMatching(/^Primos 3, Peña 0, won by Primos.*Recorded result$/),
  ]);
  expect(screen.getByText('January')).toBeOnTheScreen();
  expect(screen.getByText('December 2026')).toBeOnTheScreen();
});

test('a failed load is not shown as an empty history, and Retry loads it', async () => {
  await savePastMatch(storage);
  await renderApp({ storage });
  failStatements(storage.connection, /SELECT/);
  await pressControls('History');
  expect(screen.getByText('Could not load this')).toBeOnTheScreen();
  expect(screen.queryByText(EMPTY_MESSAGE)).not.toBeOnTheScreen();

  storage.connection.beforeStatement = null;
  await pressControls('Retry');

  expect(screen.getByLabelText(MATCH_CARD)).toBeOnTheScreen();
});

describe('paging', () => {
  const OLDEST_CARD = /^Pair 1 3/;

  beforeEach(() => insertNumberedMatches(2 * HISTORY_PAGE_SIZE + 1));

  test('scrolling loads page after page, down to the oldest match', async () => {
    await openHistory();
    expect(screen.queryByLabelText(OLDEST_CARD)).not.toBeOnTheScreen();

    for (const offsetY of [600, 2000, 2200]) await scrollList(offsetY);

    expect(screen.getByLabelText(OLDEST_CARD)).toBeOnTheScreen();
  });

  test('a page that fails keeps the earlier ones on screen, and Retry loads it', async () => {
    await renderApp({ storage });
    failStatements(storage.connection, /\(startedAt, id\) </);
    await pressControls('History');
    await scrollList(600);
    expect(screen.getByText('Could not load older matches.')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Pair 32 3/)).toBeOnTheScreen();

    storage.connection.beforeStatement = null;
    await pressControls('Retry');

    expect(screen.getByLabelText(/^Pair 31 3/)).toBeOnTheScreen();
  });

  test('a row that was swiped open is closed when it is reused for another match', async () => {
    await openHistory();
    await swipeCard(/^Pair 61 3/);
    expect(screen.getByLabelText('Delete match')).toBeOnTheScreen();

    for (const offsetY of [600, 2000]) await scrollList(offsetY);

    expect(screen.queryByLabelText(/^Pair 61 3/)).not.toBeOnTheScreen();
    expect(screen.queryByLabelText('Delete match')).not.toBeOnTheScreen();
  });
});

describe('the league filter', () => {
  beforeEach(async () => {
    await savePastMatch(storage, { leagueId: await insertLeague(storage, 'Winter') });
    await savePastMatch(storage, { teamAName: 'Abuelos' });
    await insertLeague(storage, 'Summer');
    await openHistory();
  });

  test('shows only the matches of the chosen league', async () => {
    await pressControls('Winter');

    expect(listCardLabels()).toEqual([expect.stringMatching(MATCH_CARD)]);
  });

  test('says that a league has no matches, and offers all of them', async () => {
    await pressControls('Summer');
    expect(screen.getByText('No matches in this league yet.')).toBeOnTheScreen();

    await pressControls('Show all matches');

    expect(listCardLabels()).toHaveLength(2);
  });

  test('returns to All once the chosen league is deleted', async () => {
    await pressControls('Winter', 'Leagues', /^Winter, 0 players/);

    await pressControls('More options', 'Delete league', 'Delete', 'History');

    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
    expect(listCardLabels()).toHaveLength(2);
  });
});

describe('deletion', () => {
  beforeEach(async () => {
    await savePastMatch(storage, { leagueId: await insertLeague(storage, 'Winter') });
    await openHistory();
  });

  test('a swipe and a confirmation remove the match and its actions', async () => {
    await swipeCard(MATCH_CARD);

    await pressControls('Delete match', 'Delete');

    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
    expect([countRows('matches'), countRows('actions')]).toEqual([0, 0]);
  });

  test('the accessibility action deletes after the same confirmation', async () => {
    fireEvent(screen.getByLabelText(MATCH_CARD), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });

    await pressControls('Delete');

    expect(countRows('matches')).toBe(0);
  });

  test('the menu of Match Detail deletes and returns to History', async () => {
    await pressControls(MATCH_CARD, 'More options', 'Delete match', 'Delete');

    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
    expect(countRows('matches')).toBe(0);
  });

  test('the confirmation names the match and its league, and Cancel keeps it', async () => {
    await swipeCard(MATCH_CARD);
    await pressControls('Delete match');
    expect(screen.getByText(/^Primos 3–1 Peña.*the standings of Winter\.$/s)).toBeOnTheScreen();

    await pressControls('Cancel');

    expect(screen.getByLabelText(MATCH_CARD)).toBeOnTheScreen();
    expect(countRows('matches')).toBe(1);
  });

  test('a failed deletion is reported and keeps the match', async () => {
    await swipeCard(MATCH_CARD);
    failStatements(storage.connection, /^DELETE/);

    await pressControls('Delete match', 'Delete');

    expect(screen.getByText('Could not save')).toBeOnTheScreen();
    expect([countRows('matches'), countRows('actions')]).toEqual([1, 4]);
  });
});
