// A bottom sheet above the whole app. Its content exists only while it is on screen.
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlay } from '@/hooks/useOverlay';
import { MAX_CONTENT_WIDTH, MOTION_DURATION_MS, radius, spacing, useAppTheme } from '@/theme';

interface SheetProps {
  isOpen: boolean;
  onDismiss: () => void;
  /** A tall sheet whose children bring their own `BottomSheetFlatList` and bottom inset. */
  hasList?: boolean;
  maxWidth?: number;
  /** Rendered in a portal, outside the navigation context. */
  children: ReactNode;
}

const ANIMATION_CONFIG = { duration: MOTION_DURATION_MS };
const LIST_SNAP_POINTS = ['92%'];
/** Leaves time for the closing animation. */
const UNMOUNT_DELAY_MS = MOTION_DURATION_MS + 50;

function SheetSurface({
  isOpen,
  onDismiss,
  hasList = false,
  maxWidth = MAX_CONTENT_WIDTH,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
    else sheetRef.current?.close();
  }, [isOpen]);

  return (
    <View style={StyleSheet.absoluteFill} aria-hidden={!isOpen} onAccessibilityEscape={onDismiss}>
      <Animated.View style={[styles.fill, { backgroundColor: colors.backdrop }, backdropStyle]}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onDismiss}
          style={styles.fill}
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_CONFIG}
        enablePanDownToClose
        enableOverDrag={false}
        overDragResistanceFactor={0}
        enableContentPanningGesture={hasList}
        enableDynamicSizing={!hasList}
        snapPoints={hasList ? LIST_SNAP_POINTS : undefined}
        topInset={insets.top}
        onClose={onDismiss}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        style={[
          styles.sheet,
          {
            backgroundColor: colors.surface,
            marginHorizontal: Math.max((width - maxWidth) / 2, insets.left, insets.right),
          },
        ]}
      >
        {hasList ? (
          children
        ) : (
          <BottomSheetScrollView>
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}>
              {children}
            </View>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </View>
  );
}

function SheetHandle(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.handle}>
      <View style={[styles.handleBar, { backgroundColor: colors.outline }]} />
    </View>
  );
}

export function Sheet(props: SheetProps): ReactNode {
  const { isOpen, onDismiss } = props;
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);
  useOverlay(isOpen, onDismiss);

  useEffect(() => {
    if (isOpen || !isMounted) return;
    const timer = setTimeout(() => setIsMounted(false), UNMOUNT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  return (
    isMounted && (
      <Portal>
        <SheetSurface {...props} />
      </Portal>
    )
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  handle: { alignItems: 'center', paddingVertical: 10 },
  handleBar: { width: 36, height: 4, borderRadius: radius.pill },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
