// Parses the fenced illustration blocks of the Learn documents; see docs/learn-content.md.
import { type Card, HAND_SIZE, isRank, suits } from './cards';
import { type KingCount, type RankedLance, RANKED_LANCES } from './handRanking';

// prettier-ignore
const gestures = [
  'biteLip', 'biteLipSide', 'tongueTip', 'tongueSide', 'lipsSide', 'lipsBothSides', 'pushLips',
  'raiseEyebrows', 'wink', 'closeEyes', 'wrinkleNose', 'turnHead', 'tiltHead', 'liftHead',
  'liftShoulders', 'liftShoulder',
] as const;

export type Gesture = (typeof gestures)[number];

export interface IllustratedHand {
  cards: Card[];
  label: string;
  /** The lances that the document states this hand wins. */
  wonLances: RankedLance[];
}

export interface Signal {
  gesture: Gesture;
  /** An example hand; empty for a signal that is an instruction. */
  cards: Card[];
  meaning: string;
  description: string;
}

export interface Call {
  team: 'A' | 'B';
  words: string;
  meaning: string;
}

export type Illustration =
  | { kind: 'cards'; items: { card: Card; label: string }[] }
  | { kind: 'hands'; kingCount: KingCount; hands: IllustratedHand[] }
  | { kind: 'signals'; isRegional: boolean; signals: Signal[] }
  | { kind: 'calls'; calls: Call[] }
  | { kind: 'seats'; labels: string[] }
  | { kind: 'stones'; count: number; label: string }
  | { kind: 'keys'; keys: { label: string; value: string }[]; actionLabel: string };

export type IllustrationOf<Kind extends Illustration['kind']> = Extract<
  Illustration,
  { kind: Kind }
>;

function parseOption<Option extends string>(text: string, options: readonly Option[]): Option {
  const option = options.find((candidate) => candidate === text);
  if (!option) throw new SyntaxError(`expected one of ${options.join(', ')}, received "${text}"`);
  return option;
}

function parseCard(text: string): Card {
  const rank = Number(text.slice(0, -1));
  const suit = suits.find((candidate) => candidate[0] === text.slice(-1));
  if (!isRank(rank) || !suit) {
    throw new SyntaxError(`card must be a rank and a suit initial such as 12o, received "${text}"`);
  }
  return { rank, suit };
}

function parseHand(text: string): Card[] {
  const cards = text.split(/\s+/).map(parseCard);
  if (cards.length !== HAND_SIZE) {
    throw new SyntaxError(`hand must have ${HAND_SIZE} cards, received "${text}"`);
  }
  return cards;
}

function parseHandRow([cards = '', label = '', wonLances = '']: string[]): IllustratedHand {
  return {
    cards: parseHand(cards),
    label,
    wonLances: (wonLances.match(/\S+/g) ?? []).map((lance) => parseOption(lance, RANKED_LANCES)),
  };
}

function parseSignalRow([gesture = '', cards, meaning = '', description = '']: string[]): Signal {
  return {
    gesture: parseOption(gesture, gestures),
    cards: cards ? parseHand(cards) : [],
    meaning,
    description,
  };
}

function parseCallRow([team = '', words = '', meaning = '']: string[]): Call {
  return { team: parseOption(team, ['A', 'B']), words, meaning };
}

/** `info` is the text after the opening fence; `body` has one row a line, with cells split by |. */
export function parseIllustration(info: string, body: string): Illustration {
  const [kind, ...optionWords] = info.trim().split(/\s+/);
  const option = optionWords.join(' ');
  const rows = body
    .trim()
    .split('\n')
    .map((line) => line.split('|').map((cell) => cell.trim()));

  switch (kind) {
    case 'cards':
      return {
        kind,
        items: rows.map(([card = '', label = '']) => ({ card: parseCard(card), label })),
      };
    case 'hands':
      return { kind, kingCount: option === 'kings=4' ? 4 : 8, hands: rows.map(parseHandRow) };
    case 'signals':
      return { kind, isRegional: option === 'regional', signals: rows.map(parseSignalRow) };
    case 'calls':
      return { kind, calls: rows.map(parseCallRow) };
    case 'seats':
      return { kind, labels: rows.flat() };
    case 'stones':
      return { kind, count: Number(option), label: body.trim() };
    case 'keys':
      return {
        kind,
        keys: rows.map(([label = '', value = '']) => ({ label, value })),
        actionLabel: option,
      };
    default:
      throw new SyntaxError(`unknown illustration kind "${kind}"`);
  }
}
