import { screen } from '@testing-library/react-native';

import { findWinnerIndex } from '@/domain/handRanking';

import { pressControl, pressControls, renderApp } from '../renderApp';

const RANKS_BY_NAME = { as: 1, sota: 10, caballo: 11, rey: 12 };

async function enterHands(...hands) {
  for (const rankName of hands.join(' ').split(' ')) await pressControl(`Add ${rankName}`);
}

function getResults() {
  return screen
    .queryAllByLabelText(/^(Grande|Chica|Pares|Juego|Punto): /)
    .map(({ props }) => props['aria-label']);
}

describe('Who wins?', () => {
  beforeEach(async () => {
    await renderApp();
    await pressControls('Learn', /^Who wins\?/);
  });

  test("names each lance's winner, the reason and both partners' stones", async () => {
    await enterHands('rey rey rey 7', 'rey caballo sota as', '6 6 5 4', 'caballo caballo 7 5');

    expect(getResults()).toEqual([
      'Grande: Mano. Second highest card: rey beats caballo',
      'Chica: Second. Lowest card: as beats 4',
      "Pares: Mano. Medias of reyes over pareja of caballos. 3 stones. 2 + partner's 1",
      "Juego: Second. 31 beats 32. 5 stones. 3 + partner's 2",
    ]);
  });

  test('compares the same cards again with 4 reyes', async () => {
    await enterHands('3 3 7 4', 'caballo 6 5 as');
    expect(getResults()).toContain('Juego: Mano. 31, the only juego. 3 stones');

    await pressControls('4 reyes');

    expect(getResults()).toContain('Punto: Second. No juego: 22 beats 17');
  });

  test('explains a tie and a lance that nobody holds', async () => {
    await enterHands('4 5 6 7', '7 6 5 4');

    expect(getResults()).toContain('Grande: Mano. Equal hands: the one nearer the mano wins');
    expect(getResults()).toContain('Pares: Nobody. No hand has pares');
  });

  test('refuses a fifth card of one rank until one is removed', async () => {
    await enterHands('7 7 7 7');
    expect(screen.getByLabelText('Add 7')).toBeDisabled();

    await pressControls('Remove last card');

    expect(screen.getByLabelText('Add 7')).toBeEnabled();
  });

  test('Clear starts again from the mano', async () => {
    await enterHands('4 5 6 7', '7 6 5 4');

    await pressControls('Clear', 'Add rey');

    expect(getResults()).toEqual([]);
    expect(screen.getByLabelText('Mano: rey')).toBeChecked();
  });
});

describe('Practice', () => {
  async function answerQuestion({ isCorrect }) {
    const lance = screen.getByText(/^Who wins \w+\?$/).props.children.match(/(\w+)\?/)[1];
    const labels = screen
      .getAllByLabelText(/^(Mano|Second): /)
      .map(({ props }) => props.accessibilityLabel);
    const hands = labels.map((label) =>
      label
        .split(/[:,] /)
        .slice(1)
        .map((name) => RANKS_BY_NAME[name] ?? Number(name)),
    );
    const winnerIndex = findWinnerIndex(lance, hands, 8);
    await pressControl(labels[isCorrect ? winnerIndex : 1 - winnerIndex]);
  }

  let app;

  beforeEach(async () => {
    app = await renderApp();
    await pressControls('Learn', /^Practice,/);
  });

  test('a correct answer is explained and counts once', async () => {
    await answerQuestion({ isCorrect: true });
    await answerQuestion({ isCorrect: true });

    expect(screen.getByText('Correct')).toBeOnTheScreen();
    expect(screen.getByText(/\w+ beats \w+$| over |^Equal hands/)).toBeOnTheScreen();
    expect(screen.getByText('Streak: 1')).toBeOnTheScreen();
  });

  test('a wrong answer ends the streak', async () => {
    await answerQuestion({ isCorrect: true });
    await pressControls('Next hand');

    await answerQuestion({ isCorrect: false });

    expect(screen.getByText('Not this time')).toBeOnTheScreen();
    expect(screen.getByText('Streak: 0')).toBeOnTheScreen();
  });

  test('the best streak survives a force-quit', async () => {
    for (const isCorrect of [true, true, false, true]) {
      await answerQuestion({ isCorrect });
      await pressControls('Next hand');
    }

    await app.forceQuitAndRelaunch();
    await pressControls('Learn', /^Practice,/);

    expect(screen.getByText('Best: 2')).toBeOnTheScreen();
  });
});
