import fc from 'fast-check';

import { LANCES } from '@/domain/action';
import { hasAdditions } from '@/domain/backup';
import { TEAMS } from '@/domain/match';
import { applyAction } from '@/domain/scoring';

import { insertSeason } from '../../../../dev/sampleData/insertSeason';
import { SAMPLE_SEASONS } from '../../../../dev/sampleData/sampleSeasons';
import { dumpTables } from '../../../../test/sqlJsConnection';
import { createTestPhone, readVersion1File } from '../../../../test/testBackup';
import { createPlayerChoices, playMatch } from '../../../../test/testStorage';

const team = fc.constantFrom(...TEAMS);
const lance = fc.constantFrom(...LANCES);
const command = fc.oneof(
  fc.record({ type: fc.constant('addStones'), team, stones: fc.integer({ min: 1, max: 40 }) }),
  fc.record({ type: fc.constantFrom('subtractStone', 'winOrdago'), team }),
  fc.record({ type: fc.constantFrom('addEnvido', 'skipLance'), lance }),
  fc.record({ type: fc.constant('refuseBet'), bettor: team, lance }),
  fc.record({ type: fc.constant('setMano'), seat: fc.integer({ min: 0, max: 3 }) }),
  fc.constant({ type: 'undo' }),
);
const matches = fc.array(
  fc.record({
    names: fc.shuffledSubarray(['Ane', "O'Neil", '100% _', '{{x}}', 'Peña', '🃏'], {
      maxLength: 4,
    }),
    vacasToWin: fc.integer({ min: 1, max: 3 }),
    notes: fc.string({ unit: 'grapheme' }),
    commands: fc.array(command, { maxLength: 30, size: 'max' }),
  }),
  { maxLength: 4 },
);

/** A phone with the given matches, on top of the version 1 records or of nothing. */
const phones = fc.tuple(fc.boolean(), matches).map(([hasFixture, inputs]) => async () => {
  const phone = await createTestPhone(hasFixture ? readVersion1File() : undefined);
  for (const { names, vacasToWin, notes, commands } of inputs) {
    const choices = createPlayerChoices(...names);
    const setup = { vacasToWin, teamAPlayers: choices.slice(0, 2), teamBPlayers: choices.slice(2) };
    let state = await playMatch(phone, setup);
    await phone.repositories.matches.saveNotes(state.match.id, notes);
    for (const nextCommand of commands) {
      const time = { at: phone.context.getTimestamp(), activeMs: state.match.activeMs + 1000 };
      const transition = applyAction(state, nextCommand, time);
      if (transition) await phone.repositories.matches.saveTransition(transition);
      state = transition?.state ?? state;
    }
  }
  return phone;
});

test('export then import into an empty database gives equal data', async () => {
  await fc.assert(
    fc.asyncProperty(phones, async (createSource) => {
      const source = await createSource();
      const target = await createTestPhone();

      await target.importBytes(await source.exportBytes());

      expect(dumpTables(target.connection)).toEqual(dumpTables(source.connection));
    }),
    { numRuns: 25 },
  );
});

test('an import keeps every row of the phone, and a second import changes nothing', async () => {
  await fc.assert(
    fc.asyncProperty(phones, phones, async (createSource, createTarget) => {
      const bytes = await (await createSource()).exportBytes();
      const target = await createTarget();
      const originalTables = dumpTables(target.connection);
      await target.importBytes(bytes);
      const mergedTables = dumpTables(target.connection);

      const summary = await target.importBytes(bytes);

      for (const [table, rows] of Object.entries(originalTables)) {
        expect(mergedTables[table]).toEqual(expect.arrayContaining(rows));
      }
      expect(hasAdditions(summary)).toBe(false);
      expect(dumpTables(target.connection)).toEqual(mergedTables);
    }),
    { numRuns: 15 },
  );
});

test('a season of several batches is imported whole, with progress', async () => {
  const source = await createTestPhone();
  await insertSeason(source.connection, { ...SAMPLE_SEASONS.club, matchCount: 101 }, new Date());
  const target = await createTestPhone();
  const onProgress = jest.fn();
  await target.previewImport(await source.exportBytes());

  await target.backup.commitImport(onProgress);

  const countActions = 'SELECT matchId, count(*) FROM actions GROUP BY matchId';
  expect(target.connection.selectRows(countActions)).toEqual(
    source.connection.selectRows(countActions),
  );
  expect(onProgress.mock.calls).toEqual([
    [{ completedCount: 0, totalCount: 101 }],
    [{ completedCount: 100, totalCount: 101 }],
  ]);
});

test('an export carries no trace of a deleted match', async () => {
  const phone = await createTestPhone(readVersion1File());
  phone.connection.sqlite.exec('PRAGMA secure_delete = OFF');
  const { match } = await playMatch(phone, {});
  await phone.repositories.matches.saveNotes(match.id, 'a secret '.repeat(200));
  await phone.repositories.matches.deleteMatch(match.id);

  const bytes = await phone.exportBytes();

  expect(Buffer.from(phone.connection.sqlite.export()).includes('a secret')).toBe(true);
  expect(Buffer.from(bytes).includes('a secret')).toBe(false);
  expect(Buffer.from(bytes).includes(match.id)).toBe(false);
});

test('a failure at any statement of an import changes nothing, and the next import works', async () => {
  const phone = await createTestPhone();
  await playMatch(phone, { teamAPlayers: createPlayerChoices('Ane') });
  const expectedTables = dumpTables(phone.connection);
  const expectedSummary = await phone.previewImport(readVersion1File());

  let failingIndex = 0;
  for (; ; failingIndex += 1) {
    let statementIndex = 0;
    phone.connection.beforeStatement = (sql) => {
      if (!sql.startsWith('DETACH') && statementIndex++ === failingIndex)
        throw new Error('injected');
    };
    const summary = await phone.backup.commitImport(() => undefined).catch(() => null);
    if (summary) {
      expect(summary).toEqual(expectedSummary);
      break;
    }
    expect(dumpTables(phone.connection)).toEqual(expectedTables);
  }

  expect(failingIndex).toBeGreaterThan(20);
});
