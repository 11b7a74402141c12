// The mark is a speech bubble whose lines of text are ripples: word from the water.
import { DARK, LIGHT } from '../../src/components/ui/colors.js';

const BUBBLE =
  'M362 222H662A190 190 0 0 1 852 412V552A190 190 0 0 1 662 742H462L318 850Q286 872 288 832L292 729A190 190 0 0 1 172 552V412A190 190 0 0 1 362 222Z';

const WAVE = 'q68 -54 136 0t136 0';
const RIPPLES = [`M308 366${WAVE}t136 0`, `M308 486${WAVE}t136 0`, `M308 606${WAVE}`];

const ripples = (colors) =>
  RIPPLES.map(
    (path, i) =>
      `<path d="${path}" fill="none" stroke="${colors[i]}" stroke-width="54" stroke-linecap="round"/>`,
  ).join('');

const scaled = (scale, drawing) => `<g transform-origin="512 512" transform="scale(${scale})">${drawing}</g>`;

const mark = (bubble, water) => `<path d="${BUBBLE}" fill="${bubble}"/>${ripples(water)}`;

const PALE_MARK = mark(LIGHT.background, [LIGHT.flow.normal, LIGHT.dash, LIGHT.accent]);
const CUT_OUT_MARK = `
  <mask id="cut">${mark('white', ['black', 'black', 'black'])}</mask>
  <path d="${BUBBLE}" fill="white" mask="url(#cut)"/>`;

const ground = (cornerRadius) =>
  `<rect width="1024" height="1024" rx="${cornerRadius}" fill="${LIGHT.accent}"/>`;
const splash = ({ accent, background }) => mark(accent, [background, background, background]);

// Android's launchers may crop an icon to a circle 61% as wide as the picture.
const ADAPTIVE_SCALE = 0.64;

/** Each picture's size in pixels, and its drawing on a square of 1024. */
export const ARTWORK = {
  icon: { size: 1024, drawing: ground(0) + PALE_MARK },
  'icon-foreground': { size: 1024, drawing: scaled(ADAPTIVE_SCALE, PALE_MARK) },
  'icon-monochrome': { size: 1024, drawing: scaled(ADAPTIVE_SCALE, CUT_OUT_MARK) },
  'splash-light': { size: 1024, drawing: splash(LIGHT) },
  'splash-dark': { size: 1024, drawing: splash(DARK) },
  favicon: { size: 96, drawing: ground(224) + scaled(1.15, PALE_MARK) },
};
