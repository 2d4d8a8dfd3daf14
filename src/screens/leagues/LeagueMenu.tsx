// The overflow menu of a league, and the confirmations of its destructive actions.
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { OverflowMenu, type MenuItem } from '@/components/common/OverflowMenu';
import type { League } from '@/domain/league';
import { useSave } from '@/hooks/useSave';
import { useSubmit } from '@/hooks/useSubmit';

interface LeagueMenuProps {
  league: League;
  hasFixtures: boolean;
}

export function LeagueMenu({ league, hasFixtures }: LeagueMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const save = useSave();
  const submit = useSubmit();
  const [openDialog, setOpenDialog] = useState<'clear' | 'delete' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const leagueId = league.id;

  async function clearFixtures(): Promise<void> {
    if (await save(({ fixtures }) => fixtures.clearFixtures(leagueId))) closeDialog();
  }

  async function deleteLeague(): Promise<void> {
    if (!(await submit(({ leagues }) => leagues.deleteLeague(leagueId)))) return;
    closeDialog();
    navigation.goBack();
  }

  const fixtureItems: MenuItem[] = [
    {
      label: t('leagues.fixtures.regenerate'),
      icon: 'calendar-refresh-outline',
      onPress: () => navigation.navigate('FixtureSetup', { leagueId }),
    },
    {
      label: t('leagues.fixtures.clear'),
      icon: 'calendar-remove-outline',
      onPress: () => setOpenDialog('clear'),
    },
  ];
  const items: MenuItem[] = [
    {
      label: t('leagues.edit'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('LeagueForm', { leagueId }),
    },
    ...(hasFixtures ? fixtureItems : []),
    {
      label: t('leagues.delete'),
      icon: 'delete-outline',
      isDestructive: true,
      onPress: () => setOpenDialog('delete'),
    },
  ];

  return (
    <>
      <OverflowMenu items={items} />
      {openDialog === 'clear' && (
        <ConfirmDialog
          isDestructive
          title={t('leagues.fixtures.clearTitle')}
          message={t('leagues.fixtures.clearMessage')}
          confirmLabel={t('leagues.fixtures.clearConfirm')}
          onConfirm={clearFixtures}
          onDismiss={closeDialog}
        />
      )}
      {openDialog === 'delete' && (
        <ConfirmDialog
          isDestructive
          title={t('leagues.deleteTitle', { name: league.name })}
          message={t('leagues.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteLeague}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}
