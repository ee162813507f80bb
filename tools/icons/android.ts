import { PALETTES, type Palette } from 'constants/theme/palette';
import { scaled, type Marks } from './mark';
import { picture, type Files } from './output';

const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const COLORS = ['brand', 'link', 'page'] as const;

const colorsOf = (palette: Palette): string =>
  [
    '<!-- Written by `npm run icons:build`. -->',
    '<resources>',
    ...COLORS.map(name => `    <color name="${name}">${palette[name]}</color>`),
    '</resources>\n',
  ].join('\n');

export function androidResources(marks: Marks): Files {
  // Launchers may crop the foreground to a circle of 66 dp, and the splash is cropped to one of 192.
  const images = [
    {
      type: 'mipmap',
      name: 'ic_launcher',
      mark: marks.rounded,
      markDp: 44,
      canvasDp: 48,
    },
    {
      type: 'mipmap',
      name: 'ic_launcher_foreground',
      mark: marks.ruled,
      markDp: 48,
      canvasDp: 108,
    },
    {
      type: 'drawable',
      name: 'ic_notification',
      mark: marks.character,
      markDp: 21,
      canvasDp: 24,
    },
    {
      type: 'drawable',
      name: 'bootsplash_logo',
      mark: marks.rounded,
      markDp: 120,
      canvasDp: 288,
    },
  ];
  const files: Files = {
    'values/colors.xml': colorsOf(PALETTES.light),
    'values-night/colors.xml': colorsOf(PALETTES.dark),
  };
  for (const { type, name, mark, markDp, canvasDp } of images) {
    for (const [density, scale] of Object.entries(DENSITIES)) {
      files[`${type}-${density}/${name}.png`] = picture(
        scaled(mark, markDp / canvasDp),
        canvasDp * scale,
      );
    }
  }
  return files;
}
