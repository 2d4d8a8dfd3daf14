// The points per game, the vacas goal and the league of a new match.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/common/FieldRow';
import { createNumberOptions } from '@/components/common/options';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SelectField } from '@/components/common/SelectField';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import type { League } from '@/domain/league';
import {
  POINTS_PER_GAME_OPTIONS,
  STANDARD_POINTS_PER_GAME,
  VACAS_TO_WIN_OPTIONS,
} from '@/domain/match';
import type { MatchSetup } from '@/domain/matchSetup';

interface MatchRulesCardProps {
  setup: MatchSetup;
  leagues: League[];
  onChange: (changes: Partial<MatchSetup>) => void;
}

export function MatchRulesCard({ setup, leagues, onChange }: MatchRulesCardProps): ReactElement {
  const { t } = useTranslation();
  const [isOtherTarget, setIsOtherTarget] = useState(
    STANDARD_POINTS_PER_GAME.every((points) => points !== setup.pointsPerGame),
  );

  function selectTarget(target: number | 'other'): void {
    setIsOtherTarget(target === 'other');
    if (target !== 'other') onChange({ pointsPerGame: target });
  }

  return (
    <SurfaceCard>
      <FieldRow label={t('match.pointsPerGame')}>
        <SegmentedControl<number | 'other'>
          label={t('match.pointsPerGame')}
          options={[
            ...createNumberOptions(STANDARD_POINTS_PER_GAME),
            { value: 'other', label: t('play.setup.otherPoints') },
          ]}
          value={isOtherTarget ? 'other' : setup.pointsPerGame}
          onChange={selectTarget}
        />
      </FieldRow>
      {isOtherTarget && (
        <FieldRow label={t('play.setup.playTo')}>
          <SelectField
            label={t('play.setup.playTo')}
            options={createNumberOptions(POINTS_PER_GAME_OPTIONS)}
            value={setup.pointsPerGame}
            onChange={(pointsPerGame) => onChange({ pointsPerGame })}
          />
        </FieldRow>
      )}
      <FieldRow label={t('match.vacasToWin')}>
        <SelectField
          label={t('match.vacasToWin')}
          options={createNumberOptions(VACAS_TO_WIN_OPTIONS)}
          value={setup.vacasToWin}
          onChange={(vacasToWin) => onChange({ vacasToWin })}
        />
      </FieldRow>
      <FieldRow label={t('play.setup.league')}>
        <SelectField
          label={t('play.setup.league')}
          options={[
            { value: null, label: t('play.setup.noLeague') },
            ...leagues.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={setup.leagueId}
          onChange={(leagueId) => onChange({ leagueId })}
        />
      </FieldRow>
    </SurfaceCard>
  );
}
