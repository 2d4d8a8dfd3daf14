// A saved match, with the actions that share, rename and delete it.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '@/components/common/Badges';
import { DetailScaffold } from '@/components/common/DetailScaffold';
import { EmptyListView } from '@/components/common/EmptyListView';
import { IconAction } from '@/components/common/IconAction';
import { OverflowMenu, type MenuItem } from '@/components/common/OverflowMenu';
import { QueryView } from '@/components/common/QueryView';
import { RenameTeamsDialog } from '@/components/match/RenameTeamsDialog';
import { useFormatters } from '@/hooks/useFormatters';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';
import { useShareText } from '@/hooks/useShareText';
import type { ScreenProps } from '@/navigation/routes';

import { DeleteMatchDialog } from './DeleteMatchDialog';
import { MatchDetailBody } from './MatchDetailBody';
import { createShareSummary } from './matchText';

export function MatchDetailScreen({ navigation, route }: ScreenProps<'MatchDetail'>): ReactElement {
  const { matchId } = route.params;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const shareText = useShareText();
  const query = useRepositoryQuery(['matchDetail', matchId], ({ matches }) =>
    matches.findMatchState(matchId),
  );
  const [openDialog, setOpenDialog] = useState<'rename' | 'delete' | null>(null);
  const { match, actions = [] } = query.data ?? {};

  const menuItems: MenuItem[] = [
    {
      label: t('match.renameTeams'),
      icon: 'pencil-outline',
      onPress: () => setOpenDialog('rename'),
    },
    {
      label: t('history.deletion.action'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => setOpenDialog('delete'),
    },
  ];
  const headerActions = match && (
    <>
      <IconAction
        icon="share-variant-outline"
        label={t('history.detail.share')}
        onPress={() => shareText(createShareSummary(match, actions, t, formatters))}
      />
      <OverflowMenu items={menuItems} />
    </>
  );

  return (
    <DetailScaffold
      title={match ? formatters.formatLongDay(match.startedAt) : t('history.detail.title')}
      actions={headerActions}
    >
      <QueryView query={query}>
        {(matchState) =>
          matchState ? (
            <MatchDetailBody key={matchId} match={matchState.match} actions={actions} />
          ) : (
            <EmptyListView
              illustration={<IconBadge icon="trash-can-outline" size={72} />}
              message={t('history.detail.missing')}
            />
          )
        }
      </QueryView>
      {match && openDialog === 'rename' && (
        <RenameTeamsDialog match={match} onDismiss={() => setOpenDialog(null)} />
      )}
      {match && openDialog === 'delete' && (
        <DeleteMatchDialog
          match={match}
          onDeleted={() => navigation.isFocused() && navigation.goBack()}
          onDismiss={() => setOpenDialog(null)}
        />
      )}
    </DetailScaffold>
  );
}
