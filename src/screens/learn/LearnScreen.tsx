// The Learn tab: the three documents, then the two tools.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignalFace } from '@/components/artwork/SignalFace';
import { IconBadge } from '@/components/common/Badges';
import { NavigationCard } from '@/components/common/NavigationCard';
import { ScrollBody } from '@/components/common/ScrollBody';
import { SectionHeading } from '@/components/common/SectionHeading';
import { TabScaffold } from '@/components/common/TabScaffold';

import { GuideCard } from './GuideCard';

const PICTURE_SIZE = 48;

export function LearnScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TabScaffold title={t('learn.title')}>
      <ScrollBody>
        <GuideCard onPress={() => navigation.navigate('Reader', { documentId: 'guide' })} />
        <NavigationCard
          leading={<IconBadge icon="scale-balance" size={PICTURE_SIZE} />}
          title={t('learn.documents.rules')}
          subtitle={t('learn.home.rulesSummary')}
          onPress={() => navigation.navigate('Reader', { documentId: 'rules' })}
        />
        <NavigationCard
          leading={<SignalFace gesture="wink" size={PICTURE_SIZE} />}
          title={t('learn.documents.signals')}
          subtitle={t('learn.home.signalsSummary')}
          onPress={() => navigation.navigate('Reader', { documentId: 'signals' })}
        />
        <SectionHeading>{t('learn.home.tools')}</SectionHeading>
        <NavigationCard
          leading={<IconBadge icon="crown" size={PICTURE_SIZE} isGold />}
          title={t('learn.comparer.title')}
          subtitle={t('learn.home.comparerSummary')}
          onPress={() => navigation.navigate('HandComparer')}
        />
        <NavigationCard
          leading={<IconBadge icon="cards" size={PICTURE_SIZE} isGold />}
          title={t('learn.practice.title')}
          subtitle={t('learn.home.practiceSummary')}
          onPress={() => navigation.navigate('Practice')}
        />
      </ScrollBody>
    </TabScaffold>
  );
}
