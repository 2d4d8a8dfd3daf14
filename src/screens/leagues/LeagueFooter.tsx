// The main actions under the standings, or what the league lacks before it can play.
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ScreenFooter } from '@/components/common/DetailScaffold';
import { PillButton } from '@/components/common/PillButton';
import { countMissingMembers, type League } from '@/domain/league';
import { spacing } from '@/theme';

/** The footer is fixed, so its text is capped to leave the table most of the screen. */
const MAX_FONT_SCALE = 1.4;

interface LeagueFooterProps {
  league: League;
}

export function LeagueFooter({ league }: LeagueFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leagueId = league.id;
  const missingCount = countMissingMembers(league);

  if (missingCount > 0) {
    return (
      <ScreenFooter>
        <AppText color="onSurfaceVariant" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('leagues.missingMembers', { count: missingCount })}
        </AppText>
        <PillButton
          icon="account-plus-outline"
          label={t('leagues.addPlayers')}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onPress={() => navigation.navigate('LeagueForm', { leagueId })}
        />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      <View style={styles.buttons}>
        <PillButton
          icon="plus"
          label={t('leagues.newMatch')}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onPress={() => navigation.navigate('MatchSetup', { initialSetup: { leagueId } })}
          style={styles.button}
        />
        <PillButton
          mode="outlined"
          label={t('leagues.result.title')}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onPress={() => navigation.navigate('RecordResult', { leagueId })}
          style={styles.button}
        />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Stacked on a phone, side by side in landscape.
  button: { flexGrow: 1, flexBasis: 240 },
});
