// The standings as one card. It is virtualised, so the header and each row draw a part.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconBadge } from '@/components/common/Badges';
import { EmptyListView } from '@/components/common/EmptyListView';
import { ListBody } from '@/components/common/ListBody';
import type { Standing, StandingsKind } from '@/domain/standings';
import { countCharacters } from '@/domain/text';
import { MAX_CONTENT_WIDTH, radius, spacing, useAppTheme } from '@/theme';

import { StandingRow } from './StandingRow';
import { StandingsColumns } from './StandingsColumns';

const STACKED_FONT_SCALE = 1.15;
/** On a phone, a longer name takes three lines beside the figures. */
const MAX_INLINE_NAME_LENGTH = 20;

interface StandingsTableProps {
  leagueId: string;
  kind: StandingsKind;
  standings: Standing[];
}

export function StandingsTable({ leagueId, kind, standings }: StandingsTableProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useAppTheme();
  const { fontScale, width } = useWindowDimensions();
  const hasLongName = standings.some(({ players }) =>
    players.some(({ name }) => countCharacters(name) > MAX_INLINE_NAME_LENGTH),
  );
  const isStacked = fontScale > STACKED_FONT_SCALE || (hasLongName && width < MAX_CONTENT_WIDTH);
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
  ];

  function openProfile({ players: [player] }: Standing): void {
    if (player) navigation.navigate('PlayerProfile', { playerId: player.id, leagueId });
  }

  if (standings.length === 0) {
    return (
      <EmptyListView
        illustration={<IconBadge icon="account-multiple-outline" size={72} />}
        message={t(`leagues.standings.empty.${kind}`)}
        detail={t(`leagues.standings.emptyDetail.${kind}`)}
      />
    );
  }
  return (
    <ListBody
      data={standings}
      keyExtractor={({ players }) => players.map(({ id }) => id).join()}
      ListHeaderComponent={
        <View aria-hidden style={[cardStyle, styles.header]}>
          <StandingsColumns
            isHeader
            isStacked={isStacked}
            getCellText={(name) => t(`leagues.standings.columns.${name}`)}
          >
            <AppText variant="bodySmall" color="onSurfaceVariant">
              {t(`leagues.standings.entrant.${kind}`)}
            </AppText>
          </StandingsColumns>
        </View>
      }
      renderItem={({ item: standing, index }) => (
        <View style={[cardStyle, index === standings.length - 1 && styles.lastRow]}>
          <StandingRow
            standing={standing}
            kind={kind}
            isStacked={isStacked}
            onPress={kind === 'players' ? () => openProfile(standing) : undefined}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, borderLeftWidth: 1, borderRightWidth: 1 },
  header: {
    paddingTop: spacing.lg,
    paddingBottom: 10,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
