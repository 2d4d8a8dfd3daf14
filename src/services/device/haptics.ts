// Haptic feedback.
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export interface HapticsService {
  playImpact(strength: 'light' | 'heavy'): void;
}

export const expoHaptics: HapticsService = {
  playImpact(strength) {
    const style = strength === 'heavy' ? ImpactFeedbackStyle.Heavy : ImpactFeedbackStyle.Light;
    // The score is already saved, so a phone that cannot vibrate needs no error.
    impactAsync(style).catch(() => undefined);
  },
};
