// Picks or types players. It moves on to the next free slot, and closes when all four are filled.
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { IconBadge, PlayerAvatar } from '@/components/common/Badges';
import { FieldError } from '@/components/common/FieldError';
import { PillButton } from '@/components/common/PillButton';
import { SearchField } from '@/components/common/SearchField';
import { Sheet } from '@/components/common/Sheet';
import { TouchTarget } from '@/components/common/TouchTarget';
import type { Team } from '@/domain/match';
import { findTeamWithFreeSlot, type Lineups, type PlayerChoice } from '@/domain/matchSetup';
import { MAX_PLAYER_NAME_LENGTH } from '@/domain/names';
import type { Player } from '@/domain/player';
import { searchPlayers } from '@/domain/playerSearch';
import { cleanText } from '@/domain/text';
import { useLastValue } from '@/hooks/useLastValue';
import { guardTouches } from '@/stores/touchGuardStore';
import { spacing } from '@/theme';

import { TeamLabel } from './TeamLabel';

interface PlayerPickerSheetProps {
  /** The team being filled. Null closes the sheet. */
  team: Team | null;
  onTeamChange: (team: Team | null) => void;
  lineups: Lineups;
  onChange: (changes: Partial<Lineups>) => void;
  players: Player[];
  /** Limits the choice to a league's members. */
  memberIds: string[] | null;
}

export function PlayerPickerSheet(props: PlayerPickerSheetProps): ReactElement {
  const { lineups, players, memberIds } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const [query, setQuery] = useState('');
  const team = useLastValue(props.team) ?? 'A';
  const teamPlayers = lineups[`team${team}Players`];
  const search = searchPlayers(query, players, lineups, memberIds);
  const errorMessages = {
    alreadyPlaying: t('play.lineup.alreadyPlaying', { name: cleanText(query) }),
    tooLong: t('common.nameTooLong', { maxLength: MAX_PLAYER_NAME_LENGTH }),
  };

  function changeTeam(nextTeam: Team | null): void {
    setQuery('');
    if (nextTeam === null) Keyboard.dismiss();
    props.onTeamChange(nextTeam);
  }

  function pickPlayer({ id, name }: PlayerChoice): void {
    if (props.team === null) return;
    guardTouches();
    const changes = { [`team${team}Players`]: [...teamPlayers, { id, name }] };
    props.onChange(changes);
    changeTeam(findTeamWithFreeSlot({ ...lineups, ...changes }, team));
  }

  function renderChoice(choice: PlayerChoice): ReactElement {
    const label = choice.id ? choice.name : t('play.lineup.addNew', { name: choice.name });
    return (
      <TouchTarget label={label} onPress={() => pickPlayer(choice)} style={styles.choice}>
        {choice.id ? <PlayerAvatar name={choice.name} /> : <IconBadge isGold icon="plus" />}
        <AppText variant="labelLarge" style={styles.fill}>
          {label}
        </AppText>
      </TouchTarget>
    );
  }

  return (
    <Sheet hasList isOpen={props.team !== null} onDismiss={() => changeTeam(null)}>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <TeamLabel
            team={team}
            text={[t(`match.team.${team}`), ...teamPlayers.map(({ name }) => name)].join(' · ')}
            style={styles.fill}
          />
          <PillButton
            isCompact
            mode="text"
            label={t('common.done')}
            onPress={() => changeTeam(null)}
          />
        </View>
        <SearchField
          label={t(memberIds ? 'play.lineup.searchMembers' : 'play.lineup.searchOrType')}
          value={query}
          onChangeText={setQuery}
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => search.defaultChoice && pickPlayer(search.defaultChoice)}
        />
        <FieldError message={search.error && errorMessages[search.error]} />
      </View>
      <BottomSheetFlatList<PlayerChoice>
        data={search.newPlayer ? [...search.candidates, search.newPlayer] : search.candidates}
        keyExtractor={({ id }) => id ?? 'new'}
        renderItem={({ item }) => renderChoice(item)}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          search.error ? null : (
            <AppText color="onSurfaceVariant" align="center" style={styles.empty}>
              {t(memberIds ? 'play.lineup.noMembers' : 'play.lineup.typeFirst')}
            </AppText>
          )
        }
        contentContainerStyle={{ paddingBottom: Math.max(insets.bottom, keyboardHeight) }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  empty: { padding: spacing.xl },
});
