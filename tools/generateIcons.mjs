// Draws the app icon, the Android adaptive layers and the splash image into assets/icons.
import sharp from 'sharp';

const COLORS = {
  felt: '#0B4D2F',
  paper: '#FFFDF7',
  red: '#A52A21',
  gold: '#F2C14E',
  bronze: '#8A6400',
};
const CARD_OUTLINE = 'x="-150" y="-230" width="300" height="460" rx="36"';
const CROWN_PATH =
  'M-88 42-104-70-46-22 0-96 46-22 104-70 88 42ZM-88 58H88V80a10 10 0 0 1-10 10H-78a10 10 0 0 1-10-10Z';
const COIN_STAR_PATH = 'M0-58 15-15 58 0 15 15 0 58-15 15-58 0-15-15Z';
const BACK_CARD_TRANSFORM = 'translate(-120 6) rotate(-14)';
const FRONT_CARD_TRANSFORM = 'translate(104 0) rotate(11)';

/** Two cards of a duples: an as de oros behind a rey's crown. */
const COLOR_ARTWORK = `
  <g transform="${BACK_CARD_TRANSFORM}">
    <rect ${CARD_OUTLINE} fill="${COLORS.gold}"/>
    <rect ${CARD_OUTLINE} transform="scale(.86 .91)" fill="none" stroke="${COLORS.bronze}" stroke-width="7"/>
    <circle cx="-26" r="76" fill="none" stroke="${COLORS.bronze}" stroke-width="14"/>
    <path d="${COIN_STAR_PATH}" transform="translate(-26 0) scale(.9)" fill="${COLORS.bronze}"/>
  </g>
  <g transform="${FRONT_CARD_TRANSFORM}">
    <rect ${CARD_OUTLINE} fill="${COLORS.paper}" stroke="${COLORS.felt}" stroke-width="20" paint-order="stroke"/>
    <rect ${CARD_OUTLINE} transform="scale(.86 .91)" fill="none" stroke="${COLORS.red}" stroke-width="7"/>
    <path d="M-22-209h44M-22 209h44" stroke="${COLORS.paper}" stroke-width="16"/>
    <path d="${CROWN_PATH}" transform="scale(.95)" fill="${COLORS.red}"/>
  </g>`;

/** Android tints this layer by its alpha channel. */
const MONOCHROME_ARTWORK = `
  <mask id="cards">
    <g transform="${BACK_CARD_TRANSFORM}">
      <rect ${CARD_OUTLINE} fill="white"/>
      <path d="${COIN_STAR_PATH}" transform="translate(-30 0) scale(1.2)"/>
    </g>
    <g transform="${FRONT_CARD_TRANSFORM}">
      <rect ${CARD_OUTLINE} fill="white" stroke="black" stroke-width="36" paint-order="stroke"/>
      <path d="${CROWN_PATH}"/>
    </g>
  </mask>
  <rect x="-512" y="-512" width="1024" height="1024" mask="url(#cards)"/>`;

function renderIcon(artwork, scale) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-512 -512 1024 1024">
    <g transform="scale(${scale})">${artwork}</g>
  </svg>`;
  return sharp(Buffer.from(svg));
}

// The adaptive layers and the splash stay inside the circle that Android's masks leave visible.
await renderIcon(COLOR_ARTWORK, 1.25)
  .flatten({ background: COLORS.felt })
  .toFile('assets/icons/icon.png');
await renderIcon(COLOR_ARTWORK, 0.8).toFile('assets/icons/adaptive-icon.png');
await renderIcon(MONOCHROME_ARTWORK, 0.8).toFile('assets/icons/monochrome-icon.png');
await renderIcon(COLOR_ARTWORK, 1.2).toFile('assets/icons/splash-icon.png');
