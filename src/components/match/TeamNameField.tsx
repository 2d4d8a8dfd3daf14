// The name field of one team, beside its suit.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TeamSuitIcon } from '@/components/artwork/TeamSuitIcon';
import { NameField } from '@/components/common/NameField';
import type { Team, TeamNames } from '@/domain/match';
import { validateTeamNames } from '@/domain/matchSetup';
import { MAX_TEAM_NAME_LENGTH } from '@/domain/names';
import { spacing } from '@/theme';

interface TeamNameFieldProps {
  team: Team;
  teamNames: TeamNames;
  onChange: (changes: Partial<TeamNames>) => void;
}

export function TeamNameField({ team, teamNames, onChange }: TeamNameFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.suit}>
        <TeamSuitIcon team={team} size={28} />
      </View>
      <View style={styles.field}>
        <NameField
          selectTextOnFocus
          label={t(`match.team.${team}`)}
          value={teamNames[`team${team}Name`]}
          onChangeText={(name) => onChange({ [`team${team}Name`]: name })}
          error={validateTeamNames(teamNames)[team]}
          maxNameLength={MAX_TEAM_NAME_LENGTH}
          duplicateMessage={t('match.namesMustDiffer')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  suit: { paddingTop: 14 },
  field: { flex: 1 },
});
