// Speaks announcements one at a time, without building a backlog of stale scores.
import type { SpeechService } from './device/speech';
import { withTimeout } from './withTimeout';

export interface Announcement {
  text: string;
  language: string;
  /** A replaceable announcement that is still waiting gives way to any newer one. */
  isReplaceable: boolean;
}

export interface SpeechQueue {
  enqueue(announcement: Announcement): void;
}

export const SPEECH_TIMEOUT_MS = 8000;

export function createSpeechQueue(speech: SpeechService): SpeechQueue {
  let pending: Announcement[] = [];
  let isSpeaking = false;

  async function drainQueue(): Promise<void> {
    isSpeaking = true;
    for (let next = pending.shift(); next; next = pending.shift()) {
      try {
        await withTimeout(speech.speak(next.text, next.language), SPEECH_TIMEOUT_MS);
      } catch {
        // The voice is optional, so an engine failure only skips this announcement.
      }
    }
    isSpeaking = false;
  }

  return {
    enqueue(announcement) {
      pending = [...pending.filter(({ isReplaceable }) => !isReplaceable), announcement];
      if (!isSpeaking) void drainQueue();
    },
  };
}
