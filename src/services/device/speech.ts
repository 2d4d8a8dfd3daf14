// The text-to-speech engine.
import * as Speech from 'expo-speech';

export interface SpeechService {
  /** Settles when the utterance ends. `language` has no region, which Android may not resolve. */
  speak(text: string, language: string): Promise<void>;
}

export const expoSpeech: SpeechService = {
  speak: (text, language) =>
    new Promise((resolve, reject) => {
      Speech.speak(text, {
        language,
        // On iOS the app's own session would stop the user's music instead of lowering it.
        useApplicationAudioSession: false,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    }),
};
