// A screen's background, with its content inside the safe area and centred on wide windows.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, useAppTheme } from '@/theme';

interface ScreenFrameProps {
  children: ReactNode;
  /** False above the tab bar, which covers the bottom inset itself. */
  hasBottomInset?: boolean;
  maxWidth?: number;
  testID?: string;
}

export function ScreenFrame({
  children,
  hasBottomInset = true,
  maxWidth = MAX_CONTENT_WIDTH,
  testID,
}: ScreenFrameProps): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      testID={testID}
      style={[
        styles.screen,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: hasBottomInset ? insets.bottom : 0,
        },
      ]}
    >
      <View style={[styles.content, { maxWidth }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  content: { flex: 1, width: '100%' },
});
