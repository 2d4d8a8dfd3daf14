// The virtualised body of a screen, with the margins and keyboard handling of `ScrollBody`.
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/theme';

/** Leaves room under a focused search field for its first result. */
const KEYBOARD_CLEARANCE = 80;

function renderScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} {...props} />;
}

export function ListBody<Item>(props: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      renderScrollComponent={renderScrollView}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

/** The `ItemSeparatorComponent` of a list of cards. */
export function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl + spacing.sm },
  separator: { height: spacing.sm },
});
