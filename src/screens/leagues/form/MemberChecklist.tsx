// Chooses a league's members. Its search field also takes the names of new players.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { FieldError } from '@/components/common/FieldError';
import { ListBody } from '@/components/common/ListBody';
import { PillButton } from '@/components/common/PillButton';
import { SearchField } from '@/components/common/SearchField';
import { SectionHeading } from '@/components/common/SectionHeading';
import type { PlayerChoice } from '@/domain/matchSetup';
import { findNameLengthError, MAX_PLAYER_NAME_LENGTH } from '@/domain/names';
import type { Player } from '@/domain/player';
import { cleanText, filterByName } from '@/domain/text';
import { findByName } from '@/domain/uniqueName';
import { spacing } from '@/theme';

import { MemberRow } from './MemberRow';

interface MemberChecklistProps {
  players: Player[];
  members: PlayerChoice[];
  onChange: (members: PlayerChoice[]) => void;
  /** Scrolls with the list. */
  header: ReactElement;
}

export function MemberChecklist(props: MemberChecklistProps): ReactElement {
  const { players, members, onChange, header } = props;
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  // New or archived players, who are created or restored when the league is saved.
  const [typedChoices, setTypedChoices] = useState<PlayerChoice[]>([]);

  const choices = [...typedChoices, ...players.filter(({ archived }) => !archived)];
  const memberNames = new Set(members.map(({ name }) => name));
  const lengthError = findNameLengthError(searchText, MAX_PLAYER_NAME_LENGTH);
  const listedChoice = findByName(choices, searchText);
  const archivedPlayer = listedChoice ? undefined : findByName(players, searchText);
  const typedName = archivedPlayer?.name ?? cleanText(searchText);

  function toggleMember(choice: PlayerChoice): void {
    const otherMembers = members.filter(({ name }) => name !== choice.name);
    onChange(memberNames.has(choice.name) ? otherMembers : [...otherMembers, choice]);
    setSearchText('');
  }

  function addTypedName(): void {
    if (lengthError) return;
    const choice = listedChoice ?? { id: null, name: typedName };
    if (!listedChoice) setTypedChoices([choice, ...typedChoices]);
    if (!memberNames.has(choice.name)) onChange([...members, choice]);
    setSearchText('');
  }

  return (
    <ListBody<PlayerChoice>
      data={filterByName(choices, searchText)}
      keyExtractor={({ name }) => name}
      renderItem={({ item }) => (
        <MemberRow
          name={item.name}
          isChecked={memberNames.has(item.name)}
          onToggle={() => toggleMember(item)}
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <View style={styles.heading}>
            <SectionHeading>{t('players.title')}</SectionHeading>
            <AppText color="onSurfaceVariant">
              {t('leagues.form.selectedCount', { count: members.length })}
            </AppText>
          </View>
          <SearchField
            label={t('leagues.form.search')}
            value={searchText}
            onChangeText={setSearchText}
            onSubmitEditing={addTypedName}
            autoCapitalize="words"
            returnKeyType="next"
            submitBehavior="submit"
          />
          {lengthError === 'tooLong' && (
            <FieldError message={t('common.nameTooLong', { maxLength: MAX_PLAYER_NAME_LENGTH })} />
          )}
          {!lengthError && !listedChoice && (
            <PillButton
              isCompact
              mode="tonal"
              icon={archivedPlayer ? 'archive-arrow-up-outline' : 'account-plus-outline'}
              label={t(archivedPlayer ? 'players.restoreNamed' : 'players.addNamed', {
                name: typedName,
              })}
              onPress={addTypedName}
            />
          )}
          {choices.length === 0 && lengthError === 'required' && (
            <AppText color="onSurfaceVariant" align="center">
              {t('leagues.form.noPlayers')}
            </AppText>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
