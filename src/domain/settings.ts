// The user's preferences, with the schema that validates them when they are read.
import * as z from 'zod/mini';

import { MAX_VACAS_TO_WIN } from './match';

export const settingsSchema = z.object({
  theme: z.enum(['system', 'dark', 'oled']),
  language: z.enum(['system', 'en', 'es']),
  haptics: z.boolean(),
  voice: z.boolean(),
  defaultPoints: z.literal([30, 40]),
  defaultVacas: z.int().check(z.minimum(1), z.maximum(MAX_VACAS_TO_WIN)),
  locationEnabled: z.boolean(),
  countHintDismissed: z.boolean(),
  guidePageIndex: z.int().check(z.minimum(0)),
  bestPracticeStreak: z.int().check(z.minimum(0)),
  kingCount: z.literal([4, 8]),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  language: 'system',
  haptics: true,
  voice: false,
  defaultPoints: 40,
  defaultVacas: 3,
  locationEnabled: true,
  countHintDismissed: false,
  guidePageIndex: 0,
  bestPracticeStreak: 0,
  kingCount: 8,
};
