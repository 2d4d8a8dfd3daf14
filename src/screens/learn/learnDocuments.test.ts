import { getRanks } from '@/domain/cards';
import { findPares, findWinnerIndex, getHandTotal } from '@/domain/handRanking';

import { getDocumentPages } from './learnDocuments';

const DOCUMENT_IDS = ['guide', 'rules', 'signals'];
const TEXT_FIELDS = ['title', 'label', 'labels', 'meaning', 'description', 'actionLabel'];

const getBlocks = (page) => page.sections.flatMap((section) => section.blocks);

/** Replaces translated text by its shape: whether a field is filled, and each line's Markdown. */
function removeWording(key, value) {
  if (key === 'text') {
    return value.split('\n').map((line) => line.match(/^(?:[->]|\d\.) |\|/g) ?? Boolean(line));
  }
  return TEXT_FIELDS.includes(key) ? Boolean(value) : value;
}

it.each(DOCUMENT_IDS)('%s has the same sections, lines and pictures in both languages', (id) => {
  const [english, spanish] = ['en', 'es'].map((language) =>
    JSON.parse(JSON.stringify(getDocumentPages(language, id), removeWording)),
  );
  expect(spanish).toEqual(english);
});

describe.each(['en', 'es'])('the documents in %s', (language) => {
  const blocks = DOCUMENT_IDS.flatMap((id) => getDocumentPages(language, id)).flatMap(getBlocks);
  const examples = blocks.filter((block) => block.kind === 'hands');
  const statedWins = examples.flatMap(({ hands, kingCount }) =>
    hands.flatMap(({ wonLances }, index) =>
      wonLances.map((lance) => [
        lance,
        hands.map(({ cards }) => getRanks(cards)),
        kingCount,
        index,
      ]),
    ),
  );

  it('parse every fenced block as an illustration', () => {
    const markdown = blocks.filter((block) => block.kind === 'markdown');
    expect(markdown.filter(({ text }) => text.includes('```'))).toEqual([]);
    expect(new Set(blocks.map((block) => block.kind))).toEqual(
      new Set(['markdown', 'cards', 'hands', 'signals', 'calls', 'seats', 'stones', 'keys']),
    );
  });

  it('have a picture on every step of the guide', () => {
    const pagesWithoutPicture = getDocumentPages(language, 'guide').filter((page) =>
      getBlocks(page).every((block) => block.kind === 'markdown'),
    );
    expect(pagesWithoutPicture).toEqual([]);
  });

  it.each(statedWins)(
    'give %s of %j with %d reyes to hand %d',
    (lance, hands, kingCount, index) => {
      expect(findWinnerIndex(lance, hands, kingCount)).toBe(index);
    },
  );

  it('deal no card twice in an example that states a winner', () => {
    const comparisons = examples.filter(({ hands }) => hands.some((hand) => hand.wonLances[0]));
    for (const { hands } of comparisons) {
      const cardNames = hands.flatMap(({ cards }) => cards.map(({ rank, suit }) => rank + suit));
      expect(cardNames).toEqual([...new Set(cardNames)]);
    }
  });

  it('label a hand with its true total or class of pares', () => {
    const signals = blocks.flatMap((block) => block.signals ?? []);
    for (const { cards, label, meaning } of [
      ...examples.flatMap(({ hands }) => hands),
      ...signals,
    ]) {
      const claim = /^(?:\d+|Pareja|Medias|Duples)/.exec(label ?? meaning)?.[0].toLowerCase();
      if (!claim) continue;
      const hand = getRanks(cards);
      expect([String(getHandTotal(hand, 8)), findPares(hand, 8)?.category]).toContain(claim);
    }
  });

  it('keep tables to three columns, which fit a 360 dp screen', () => {
    const rows = blocks.flatMap((block) => block.text?.match(/^\|.*/gm) ?? []);
    expect(Math.max(...rows.map((row) => row.split('|').length - 2))).toBe(3);
  });
});
