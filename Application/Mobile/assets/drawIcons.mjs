// Regenerates the PNG files in this directory: node Application/Mobile/assets/drawIcons.mjs
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { colors, gradients } from '../constants/theme.js';

const CANVAS_SIZE = 1024;
const CENTER = CANVAS_SIZE / 2;
const CARD_ROTATION = 'rotate(9 512 520)';
const CARD_SHAPE = 'x="332" y="190" width="330" height="420" rx="44"';
const POCKET_PATH =
  'M278 500h468a30 30 0 0 1 30 30v150q0 52-46 76L544 848q-32 16-64 0L294 756q-46-24-46-76V530a30 30 0 0 1 30-30z';
const STITCH_PATH = 'M310 568v106q0 22 20 32l182 90 182-90q20-10 20-32V568';
const CHECK_PATH = 'M418 352l54 56 108-122';

const drawStroke = (path, color, width, attributes = '') =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"
    stroke-linecap="round" stroke-linejoin="round" ${attributes}/>`;

// A card with a check mark, sticking out of a stitched pocket.
const drawLogo = ({ card, check, pocket, stitch, gap = 'none' }) => `
  <g transform="${CARD_ROTATION}">
    <rect ${CARD_SHAPE} fill="${card}"/>${drawStroke(CHECK_PATH, check, 42)}
  </g>
  <path d="${POCKET_PATH}" fill="${pocket}" stroke="${gap}" stroke-width="48" paint-order="stroke"/>
  ${drawStroke(STITCH_PATH, stitch, 14, 'stroke-dasharray="24 32.1"')}`;

const COLOR_LOGO = drawLogo({
  card: colors.title,
  check: colors.solid,
  pocket: colors.solid,
  stitch: colors.action,
});

// Android tints monochrome icons and uses only their alpha channel.
const MONOCHROME_LOGO = `
  <mask id="logo">
    ${drawLogo({ card: 'white', check: 'black', pocket: 'white', stitch: 'black', gap: 'black' })}
  </mask>
  <rect width="100%" height="100%" fill="white" mask="url(#logo)"/>`;

const BACKGROUND = `
  <linearGradient id="background" x2="0" y2="1">
    <stop stop-color="${gradients.hero[0]}"/><stop offset="1" stop-color="${colors.page}"/>
  </linearGradient>
  <rect width="100%" height="100%" fill="url(#background)"/>`;

const writeIcon = ({ fileName, logo, scale, size = CANVAS_SIZE, isOpaque = false }) => {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">
      ${isOpaque ? BACKGROUND : ''}
      <g transform="translate(${CENTER} ${CENTER}) scale(${scale}) translate(-${CENTER} -${CENTER})">
        ${logo}
      </g>
    </svg>`;
  const image = sharp(new TextEncoder().encode(svg)).resize(size);
  // The App Store rejects an icon that has an alpha channel.
  if (isOpaque) image.removeAlpha();
  return image.toFile(fileURLToPath(new URL(fileName, import.meta.url)));
};

// Adaptive icons are scaled to fit Android's safe zone, the central 66 of 108 dp.
await Promise.all([
  writeIcon({ fileName: 'icon.png', logo: COLOR_LOGO, scale: 1.05, isOpaque: true }),
  writeIcon({ fileName: 'adaptive-icon.png', logo: COLOR_LOGO, scale: 0.66 }),
  writeIcon({ fileName: 'adaptive-icon-monochrome.png', logo: MONOCHROME_LOGO, scale: 0.66 }),
  writeIcon({ fileName: 'notification-icon.png', logo: MONOCHROME_LOGO, scale: 1.35, size: 96 }),
  writeIcon({ fileName: 'splash-icon.png', logo: COLOR_LOGO, scale: 1 }),
]);
