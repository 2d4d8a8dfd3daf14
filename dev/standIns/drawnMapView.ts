// A drawn street map, so that the preview never requests a real tile.
import type { MapView } from '@/services/device/mapView';

/** Every street and the river leave at the point where they enter the next tile. */
const TILE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256">
  <rect width="256" height="256" fill="#E9E4D8"/>
  <path d="M8 104h30v28H8zM54 104h32v28H54zM104 12h28v34h-28zM150 104h70v28h-70zM150 12h30v34h-30z" fill="#D9D0C3"/>
  <path d="M150 150h70v46h-70zM20 18h64v66H20z" fill="#C5E2B4"/>
  <path d="M0 222C60 200 100 222 128 226S196 244 256 222" fill="none" stroke="#A9D1E0" stroke-width="14"/>
  <path d="M0 140h256M140 0v256M46 95v95h49M95 55h135M190 55V0M190 256v-4" fill="none" stroke="#FFF" stroke-width="5"/>
  <path d="M0 95h256M230 0v256" stroke="#FFF" stroke-width="8"/>
  <path d="M95 0v256" stroke="#F7DFA5" stroke-width="9"/>
</svg>`;

const UNDECODABLE_IMAGE_URL = 'data:image/png,';

/** Like a tile server, it gives no picture while the browser is offline. */
export const drawnMapView: MapView = {
  getImageUrl: () =>
    navigator.onLine ? `data:image/svg+xml,${encodeURIComponent(TILE_SVG)}` : UNDECODABLE_IMAGE_URL,
};
