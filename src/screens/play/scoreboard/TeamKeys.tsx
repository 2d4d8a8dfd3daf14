// One team's scoring keys: two rows under its panel, or a column beside it in landscape.
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Team } from '@/domain/match';
import { type WindowShape } from '@/hooks/useWindowShape';

import { KEY_GAP } from '../keyMetrics';
import { StoneKey } from '../StoneKey';
import { useDispatch } from '../useDispatch';

interface AddKeyProps {
  team: Team;
  teamName: string;
  stones: number;
  isWide: boolean;
}

const AddKey = memo(function AddKey({ team, teamName, stones, isWide }: AddKeyProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <StoneKey
      team={team}
      stones={stones}
      emphasis={stones === 1 ? 'filled' : 'tonal'}
      label={t('play.board.add', { stones, team: teamName })}
      onPress={() => dispatch({ type: 'addStones', team, stones })}
      style={isWide ? styles.wideKey : styles.key}
    />
  );
});

interface TeamKeysProps {
  team: Team;
  teamName: string;
  canSubtract: boolean;
  layout: WindowShape;
}

export const TeamKeys = memo(function TeamKeys({
  team,
  teamName,
  canSubtract,
  layout,
}: TeamKeysProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  const renderAddKey = (stones: number): ReactElement => (
    <AddKey
      key={stones}
      team={team}
      teamName={teamName}
      stones={stones}
      isWide={stones === 1 && layout !== 'landscape'}
    />
  );
  const subtractKey = (
    <StoneKey
      team={team}
      stones={-1}
      emphasis="outlined"
      disabled={!canSubtract}
      label={t('play.board.subtract', { team: teamName })}
      onPress={() => dispatch({ type: 'subtractStone', team })}
      style={styles.key}
    />
  );

  if (layout === 'landscape') {
    return (
      <View style={styles.column}>
        {subtractKey}
        {[5, 3, 2, 1].map(renderAddKey)}
      </View>
    );
  }
  const rowStyle = [styles.row, layout === 'tall' && styles.tallRow];
  return (
    <View style={styles.rows}>
      <View style={rowStyle}>
        {subtractKey}
        {renderAddKey(1)}
      </View>
      <View style={rowStyle}>{[2, 3, 5].map(renderAddKey)}</View>
    </View>
  );
});

const styles = StyleSheet.create({
  column: { width: '9%', gap: KEY_GAP },
  rows: { flex: 1, gap: KEY_GAP },
  row: { flexDirection: 'row', gap: KEY_GAP },
  tallRow: { minHeight: 52 },
  key: { flex: 1 },
  // The basis makes up for the gap that it spans, so that it lines up with the two keys below.
  wideKey: { flexGrow: 2, flexBasis: KEY_GAP },
});
