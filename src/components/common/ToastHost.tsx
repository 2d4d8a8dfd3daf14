// Shows the current toast at the top, clear of the scoring keys. It never takes a touch.
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore, type Toast } from '@/stores/toastStore';
import { MOTION_DURATION_MS, radius, spacing, useAppTheme, type ColorName } from '@/theme';

import { AppIcon, type IconName } from './AppIcon';
import { AppText } from './AppText';

const TOAST_DURATION_MS = 3000;

const STYLE_BY_TONE: Record<Toast['tone'], { fill: ColorName; text: ColorName; icon: IconName }> = {
  info: { fill: 'inverseSurface', text: 'inverseOnSurface', icon: 'check' },
  vaca: { fill: 'gold', text: 'onGold', icon: 'crown' },
  error: { fill: 'error', text: 'onError', icon: 'alert-circle-outline' },
};

export function ToastHost(): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { fill, text, icon } = STYLE_BY_TONE[toast.tone];
  return (
    <View style={[styles.host, { top: insets.top + spacing.xs }]}>
      <Animated.View
        entering={FadeInUp.duration(MOTION_DURATION_MS)}
        style={[styles.toast, { backgroundColor: colors[fill] }]}
      >
        <AppIcon name={icon} size={22} color={text} />
        <AppText
          variant="titleMedium"
          color={text}
          maxFontSizeMultiplier={1.4}
          style={styles.message}
        >
          {toast.message}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: 420,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.key,
  },
  message: { flexShrink: 1 },
});
