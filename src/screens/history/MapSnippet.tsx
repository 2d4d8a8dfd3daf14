// A static map centred on a pin. It requests its tiles as soon as it is mounted.
import { Image } from 'expo-image';
import { memo, useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { LoadingView } from '@/components/common/QueryView';
import { listMapTiles, TILE_SIZE, type GeoPoint, type MapTile } from '@/domain/mapTiles';
import { useServices } from '@/hooks/appContexts';
import { MAX_CONTENT_WIDTH, palettes, radius, spacing, useAppTheme } from '@/theme';

export type MapFailure = 'failed' | 'timedOut';

const MAP_TIMEOUT_MS = 5000;
const MAP_HEIGHT = 200;
/** The screen's margins and the card's padding, on both sides. */
const MAP_HORIZONTAL_INSET = 4 * spacing.lg;
const PIN_SIZE = 40;

interface TileImageProps {
  tile: MapTile;
  onLoad: (tileId: string) => void;
  onFailure: (failure: MapFailure) => void;
}

const TileImage = memo(function TileImage({ tile, onLoad, onFailure }: TileImageProps) {
  const { mapView, appVersion } = useServices();
  return (
    <Image
      testID="map-tile"
      accessibilityLabel=""
      source={{
        uri: mapView.getImageUrl(tile.center.lat, tile.center.lon),
        // OpenStreetMap's tile usage policy requires a User-Agent that names the app.
        headers: { 'User-Agent': `Duples/${appVersion}` },
      }}
      onLoad={() => onLoad(tile.id)}
      onError={() => onFailure('failed')}
      style={[styles.tile, { marginLeft: tile.left, marginTop: tile.top }]}
    />
  );
});

/** The tiles are light in every theme, so the pin takes the light palette. Its tip is the point. */
function MapPin(): ReactElement {
  const { teamA, onTeamA } = palettes.light;
  return (
    <Svg width={PIN_SIZE} height={PIN_SIZE} viewBox="0 0 24 24" style={styles.pin}>
      <Path
        d="M12 23.5C9 19 4 14.5 4 9a8 8 0 0 1 16 0c0 5.5-5 10-8 14.5z"
        fill={teamA}
        stroke={onTeamA}
      />
      <Circle cx={12} cy={9} r={3} fill={onTeamA} />
    </Svg>
  );
}

interface MapSnippetProps {
  point: GeoPoint;
  /** Must be stable between renders: a new function restarts the timeout. */
  onFailure: (failure: MapFailure) => void;
}

export function MapSnippet({ point, onFailure }: MapSnippetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const width = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - MAP_HORIZONTAL_INSET;
  const tiles = useMemo(() => listMapTiles(point, width, MAP_HEIGHT), [point, width]);
  const [loadedIds, setLoadedIds] = useState<string[]>([]);
  const markLoaded = useCallback((tileId: string) => setLoadedIds((ids) => [...ids, tileId]), []);
  const isLoaded = tiles.every(({ id }) => loadedIds.includes(id));

  useEffect(() => {
    if (isLoaded) return;
    const timer = setTimeout(() => onFailure('timedOut'), MAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, onFailure]);

  return (
    <View style={styles.map}>
      <View
        accessible
        role="img"
        aria-label={t('history.map.label')}
        aria-hidden={!isLoaded}
        style={StyleSheet.absoluteFill}
      >
        {tiles.map((tile) => (
          <TileImage key={tile.id} tile={tile} onLoad={markLoaded} onFailure={onFailure} />
        ))}
        <MapPin />
      </View>
      {isLoaded ? (
        <AppText
          variant="labelSmall"
          maxFontSizeMultiplier={1.3}
          style={[styles.attribution, { backgroundColor: colors.surface }]}
        >
          {t('history.map.attribution')}
        </AppText>
      ) : (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.surfaceVariant }]}>
          <LoadingView />
        </View>
      )}
    </View>
  );
}

const MAP_CENTER = { position: 'absolute', left: '50%', top: '50%' } as const;

const styles = StyleSheet.create({
  map: { height: MAP_HEIGHT, borderRadius: radius.chip, overflow: 'hidden' },
  tile: { ...MAP_CENTER, width: TILE_SIZE, height: TILE_SIZE },
  pin: { ...MAP_CENTER, marginLeft: -PIN_SIZE / 2, marginTop: -PIN_SIZE },
  attribution: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderTopLeftRadius: spacing.sm,
  },
});
