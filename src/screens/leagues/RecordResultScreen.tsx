// Records the result of a match played at another table, or corrects one.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScaffold } from '@/components/common/DetailScaffold';
import { QueryView } from '@/components/common/QueryView';
import type { RecordedResult } from '@/domain/recordedResult';
import { useServices } from '@/hooks/appContexts';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';
import { useSubmit } from '@/hooks/useSubmit';
import type { ScreenProps } from '@/navigation/routes';
import { showToast } from '@/stores/toastStore';

import { loadResultForm } from './result/loadResultForm';
import { ResultForm } from './result/ResultForm';

export function RecordResultScreen({
  navigation,
  route: { params },
}: ScreenProps<'RecordResult'>): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const submit = useSubmit();
  const isCorrection = 'matchId' in params;
  const query = useRepositoryQuery(['resultForm', params], (repositories) =>
    loadResultForm(repositories, params, clock.getDate()),
  );

  async function saveResult(result: RecordedResult): Promise<void> {
    const isSaved = await submit(({ results }) =>
      isCorrection ? results.correctResult(params.matchId, result) : results.recordResult(result),
    );
    if (!isSaved) return;
    showToast(t('leagues.result.saved'));
    if (isCorrection) navigation.popTo('MatchDetail', params);
    else navigation.popTo('LeagueDetail', { leagueId: params.leagueId });
  }

  return (
    <DetailScaffold
      title={t(isCorrection ? 'leagues.result.correctTitle' : 'leagues.result.title')}
    >
      <QueryView query={query}>{(form) => <ResultForm {...form} onSave={saveResult} />}</QueryView>
    </DetailScaffold>
  );
}
