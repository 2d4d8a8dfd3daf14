// The bundled font families and the Material 3 type scale built from them.
import type { TextStyle } from 'react-native';
import type { MD3Theme } from 'react-native-paper';

import figtreeExtraBold from '@assets/fonts/Figtree-ExtraBold.ttf';
import figtreeRegular from '@assets/fonts/Figtree-Regular.ttf';
import figtreeSemiBold from '@assets/fonts/Figtree-SemiBold.ttf';
import frauncesBold from '@assets/fonts/Fraunces-Bold.ttf';

/** Each weight is its own family: Android falls back to the system font on a `fontWeight`. */
export const fontFamilies = {
  title: 'Fraunces-Bold',
  regular: 'Figtree-Regular',
  semiBold: 'Figtree-SemiBold',
  score: 'Figtree-ExtraBold',
} as const;

export const fontAssets = {
  [fontFamilies.title]: frauncesBold,
  [fontFamilies.regular]: figtreeRegular,
  [fontFamilies.semiBold]: figtreeSemiBold,
  [fontFamilies.score]: figtreeExtraBold,
};

export const tabularFigures: TextStyle = { fontVariant: ['tabular-nums'] };

type TypeStyle = MD3Theme['fonts']['bodyMedium'];

function createTypeStyle(fontFamily: string, fontSize: number, lineHeight: number): TypeStyle {
  return { fontFamily, fontSize, lineHeight, fontWeight: '400', letterSpacing: 0 };
}

export const typeScale = {
  displayLarge: createTypeStyle(fontFamilies.score, 72, 80),
  displayMedium: createTypeStyle(fontFamilies.score, 40, 46),
  displaySmall: createTypeStyle(fontFamilies.score, 22, 28),
  headlineLarge: createTypeStyle(fontFamilies.title, 31, 38),
  headlineMedium: createTypeStyle(fontFamilies.title, 26, 32),
  headlineSmall: createTypeStyle(fontFamilies.title, 22, 28),
  titleLarge: createTypeStyle(fontFamilies.title, 19, 26),
  titleMedium: createTypeStyle(fontFamilies.semiBold, 17, 22),
  titleSmall: createTypeStyle(fontFamilies.semiBold, 15, 20),
  labelLarge: createTypeStyle(fontFamilies.semiBold, 16, 20),
  labelMedium: createTypeStyle(fontFamilies.semiBold, 14, 18),
  labelSmall: createTypeStyle(fontFamilies.semiBold, 12, 16),
  bodyLarge: createTypeStyle(fontFamilies.regular, 16, 24),
  bodyMedium: createTypeStyle(fontFamilies.regular, 15, 21),
  bodySmall: createTypeStyle(fontFamilies.regular, 13, 18),
};
