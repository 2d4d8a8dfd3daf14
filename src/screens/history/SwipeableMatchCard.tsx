// A match card that slides left to reveal Delete, which screen readers get as an action.
import { memo, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { TouchTarget } from '@/components/common/TouchTarget';
import { MatchCard } from '@/components/match/MatchCard';
import type { Match } from '@/domain/match';
import { radius, spacing, useAppTheme } from '@/theme';

interface SwipeableMatchCardProps {
  match: Match;
  onDelete: (match: Match) => void;
}

export const SwipeableMatchCard = memo(function SwipeableMatchCard({
  match,
  onDelete,
}: SwipeableMatchCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [swipedMatchId, setSwipedMatchId] = useState<string | null>(null);
  const isOpen = swipedMatchId === match.id;
  const isRecycledWhileOpen = swipedMatchId !== null && !isOpen;

  useLayoutEffect(() => {
    if (!isRecycledWhileOpen) return;
    // `reset` skips the animation, and only `close` turns off the open row's tap handler.
    swipeableRef.current?.reset();
    swipeableRef.current?.close();
  }, [isRecycledWhileOpen]);

  function requestDeletion(): void {
    swipeableRef.current?.close();
    onDelete(match);
  }

  function renderDeleteButton(): ReactElement {
    return (
      <View aria-hidden={!isOpen} style={styles.actions}>
        <TouchTarget
          label={t('history.deletion.action')}
          onPress={requestDeletion}
          style={[styles.button, { backgroundColor: colors.error }]}
        >
          <AppIcon name="trash-can-outline" color="onError" />
          <AppText variant="labelMedium" color="onError">
            {t('common.delete')}
          </AppText>
        </TouchTarget>
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => setSwipedMatchId(match.id)}
      onSwipeableClose={() => setSwipedMatchId(null)}
      containerStyle={styles.container}
    >
      <MatchCard
        match={match}
        isLocked={isOpen}
        accessibilityActions={[{ name: 'delete', label: t('history.deletion.action') }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' && onDelete(match)
        }
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  container: { borderRadius: radius.card },
  actions: { paddingLeft: spacing.sm },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: 88,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
  },
});
