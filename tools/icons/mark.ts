import { readFile } from 'node:fs/promises';
import { PALETTES } from 'constants/theme/palette';
import { projectPath } from 'tools/shared/paths';

const { brand, onBrand } = PALETTES.light;
const CHARACTER = '正';
/** Outlining thickens the strokes, so that they hold at small sizes. In shares of the character's size. */
const ADDED_WEIGHT = 0.022;

/** Each is SVG content for a square from -50 to 50. */
export interface Marks {
  character: string;
  /** The character in its copybook square, on nothing. */
  ruled: string;
  /** The ruled square on a blue that reaches every corner. */
  fullBleed: string;
  rounded: string;
}

export const scaled = (drawing: string, share: number): string =>
  `<g transform="scale(${share})">${drawing}</g>`;

export const svgOf = (drawing: string, pixels: number): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="-50 -50 100 100">${drawing}</svg>\n`;

async function drawCharacter(): Promise<string> {
  const { Blob, Face, Font } = await import('harfbuzzjs');
  const file = await readFile(
    projectPath('assets/fonts/font/lxgw_wenkai_400.ttf'),
  );
  const font = new Font(new Face(new Blob(file)));
  const glyph = font.nominalGlyph(CHARACTER.charCodeAt(0));
  const box = glyph && font.glyphExtents(glyph);
  if (!glyph || !box) throw new Error(`The study font has no ${CHARACTER}`);
  // A font's y axis points up, so its heights are negative.
  const size = Math.max(box.width, -box.height);
  const centre = `${-box.xBearing - box.width / 2} ${-box.yBearing - box.height / 2}`;
  return `<path transform="scale(${100 / size} ${-100 / size}) translate(${centre})" d="${font.glyphToPath(glyph)}" fill="${onBrand}" stroke="${onBrand}" stroke-width="${size * ADDED_WEIGHT}" stroke-linejoin="round"/>`;
}

const RULES =
  `<g fill="none" stroke="${onBrand}">` +
  '<rect x="-49" y="-49" width="98" height="98" rx="10" stroke-width="2" stroke-opacity="0.45"/>' +
  '<path d="M0 -48V48M-48 0H48M-45 -45L45 45M45 -45L-45 45" stroke-opacity="0.3" stroke-dasharray="3.1"/>' +
  '</g>';

const ground = (radius: number): string =>
  `<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${brand}"/>`;

export async function drawMarks(): Promise<Marks> {
  const character = await drawCharacter();
  const ruled = RULES + scaled(character, 0.76);
  const inset = scaled(ruled, 0.74);
  return {
    character,
    ruled,
    fullBleed: ground(0) + inset,
    rounded: ground(22) + inset,
  };
}
