// A team's stones as a numeral that fills the space it is given.
import { useState, type ReactElement } from 'react';
import { StyleSheet, Text, View, type LayoutRectangle } from 'react-native';

import { fontFamilies, useAppTheme } from '@/theme';

import { Pulse } from '../Pulse';

/** Figtree ExtraBold, in em: the width of two digits, and their height with some margin. */
const TWO_DIGIT_WIDTH = 1.34;
const DIGIT_HEIGHT = 0.86;
const LINE_HEIGHT = 1.2;

function getFontSize({ width, height }: LayoutRectangle): number {
  return Math.floor(Math.min(width / TWO_DIGIT_WIDTH, height / DIGIT_HEIGHT));
}

interface StoneCountProps {
  stones: number;
  maxWidth: number;
}

export function StoneCount({ stones, maxWidth }: StoneCountProps): ReactElement {
  const { colors } = useAppTheme();
  const [fontSize, setFontSize] = useState(64);
  const lineHeight = Math.round(fontSize * LINE_HEIGHT);
  return (
    <View
      onLayout={({ nativeEvent }) => setFontSize((size) => getFontSize(nativeEvent.layout) || size)}
      style={[styles.area, { maxHeight: (maxWidth / TWO_DIGIT_WIDTH) * DIGIT_HEIGHT }]}
    >
      {/* The line is taller than its digits, so it is centred on the area and may overflow it. */}
      <Pulse value={stones} style={[styles.line, { marginTop: -lineHeight / 2 }]}>
        <Text
          allowFontScaling={false}
          style={[styles.numeral, { color: colors.onSurface, fontSize, lineHeight }]}
        >
          {stones}
        </Text>
      </Pulse>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignSelf: 'stretch', minHeight: 48, pointerEvents: 'none' },
  line: { position: 'absolute', top: '50%', left: -8, right: -8 },
  numeral: { fontFamily: fontFamilies.score, textAlign: 'center', includeFontPadding: false },
});
