// A seat's number in the order of play. Partners share a colour.
import { memo, type ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { radius, useAppTheme } from '@/theme';

interface SeatDiscProps {
  seatIndex: number;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export const SeatDisc = memo(function SeatDisc({
  seatIndex,
  size = 20,
  style,
}: SeatDiscProps): ReactElement {
  const { colors } = useAppTheme();
  const team = seatIndex % 2 === 0 ? 'A' : 'B';
  return (
    <View
      aria-hidden
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: colors[`team${team}`] },
        style,
      ]}
    >
      <AppText
        variant={size > 24 ? 'titleMedium' : 'labelSmall'}
        color={`onTeam${team}`}
        allowFontScaling={false}
      >
        {seatIndex + 1}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  disc: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
