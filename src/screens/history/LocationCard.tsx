// Where a match was played. The map is requested only on a tap, because it reveals the area.
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '@/components/common/AppIcon';
import { AppText } from '@/components/common/AppText';
import { FieldError } from '@/components/common/FieldError';
import { PillButton } from '@/components/common/PillButton';
import { SurfaceCard } from '@/components/common/SurfaceCard';
import type { Coordinates } from '@/domain/match';
import { useServices } from '@/hooks/appContexts';
import { useFormatters } from '@/hooks/useFormatters';
import { showToast } from '@/stores/toastStore';
import { spacing } from '@/theme';

import { MapSnippet, type MapFailure } from './MapSnippet';

interface MapControlsProps {
  location: Coordinates;
}

function MapControls({ location }: MapControlsProps): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const [mapState, setMapState] = useState<'hidden' | 'shown' | MapFailure>('hidden');
  const isShown = mapState === 'shown';

  function openInMaps(): void {
    links
      .openInMaps(location.lat, location.lon)
      .catch(() => showToast(t('history.map.openFailed'), 'error'));
  }

  return (
    <>
      {isShown ? (
        <MapSnippet point={location} onFailure={setMapState} />
      ) : (
        <AppText variant="bodySmall" color="onSurfaceVariant">
          {t('history.map.notice')}
        </AppText>
      )}
      {!isShown && mapState !== 'hidden' && <FieldError message={t(`history.map.${mapState}`)} />}
      <View style={styles.buttons}>
        <PillButton
          isCompact
          mode="outlined"
          label={t('history.map.openInMaps')}
          onPress={openInMaps}
          style={styles.button}
        />
        <PillButton
          isCompact
          mode="tonal"
          label={t(isShown ? 'history.map.hide' : 'history.map.show')}
          onPress={() => setMapState(isShown ? 'hidden' : 'shown')}
          style={styles.button}
        />
      </View>
    </>
  );
}

interface LocationCardProps {
  location: Coordinates | null;
}

export function LocationCard({ location }: LocationCardProps): ReactElement {
  const { formatLocation } = useFormatters();
  const color = location ? 'onSurface' : 'onSurfaceVariant';
  return (
    <SurfaceCard>
      <View style={styles.row}>
        <AppIcon name={location ? 'map-marker-outline' : 'map-marker-off-outline'} color={color} />
        <AppText variant="titleSmall" color={color} style={styles.coordinates}>
          {formatLocation(location)}
        </AppText>
      </View>
      {location && <MapControls location={location} />}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  coordinates: { flex: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
