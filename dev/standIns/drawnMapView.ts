// A drawn street map, so that the preview never requests a real tile.
import type { MapView } from '@/services/device/mapView';

const MAP_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256">
  <rect width="256" height="256" fill="#E9E4D8"/>
  <path d="M150 150h70v60h-70zM20 30h60v50H20z" fill="#C5E2B4"/>
  <path d="M0 225C70 190 90 250 256 232" fill="none" stroke="#A9D1E0" stroke-width="14"/>
  <path d="M0 95h256M0 140h256M95 0v256M140 0v256M0 10l256 190M230 0v140" stroke="#FFF" stroke-width="7"/>
</svg>`;

export const drawnMapView: MapView = {
  getImageUrl: () => `data:image/svg+xml,${encodeURIComponent(MAP_SVG)}`,
};
