import { createSpeechQueue, SPEECH_TIMEOUT_MS } from './speechQueue';

const createScore = (text) => ({ text, language: 'en', isReplaceable: true });
const VACA = { text: 'Vaca para A', language: 'es', isReplaceable: false };
const UTTERANCE_DURATION_MS = 1000;

const speakSlowly = () => new Promise((resolve) => setTimeout(resolve, UTTERANCE_DURATION_MS));

async function getSpokenTexts(speakText, announcements, durationMs) {
  jest.useFakeTimers();
  const speak = jest.fn(speakText);
  announcements.forEach(createSpeechQueue({ speak }).enqueue);
  await jest.advanceTimersByTimeAsync(durationMs);
  return speak.mock.calls.map(([text]) => text);
}

test('an announcement waits for the one being spoken', async () => {
  const announcements = ['1', '2'].map(createScore);

  expect(await getSpokenTexts(speakSlowly, announcements, 999)).toEqual(['1']);
});

test('a newer score replaces one that is still waiting', async () => {
  const announcements = ['1', '2', '3'].map(createScore);

  expect(await getSpokenTexts(speakSlowly, announcements, 5000)).toEqual(['1', '3']);
});

test('a vaca is never dropped', async () => {
  const announcements = [createScore('1'), VACA, createScore('2'), createScore('3')];

  expect(await getSpokenTexts(speakSlowly, announcements, 5000)).toEqual(['1', VACA.text, '3']);
});

test('an engine that never answers does not block the queue', async () => {
  const neverAnswer = () => new Promise(() => {});

  const spokenTexts = await getSpokenTexts(
    neverAnswer,
    [VACA, createScore('1')],
    SPEECH_TIMEOUT_MS,
  );

  expect(spokenTexts).toEqual([VACA.text, '1']);
});

test('an engine that rejects does not block the queue', async () => {
  const reject = () => Promise.reject(new Error('no engine'));

  expect(await getSpokenTexts(reject, [VACA, createScore('1')], 1)).toEqual([VACA.text, '1']);
});
