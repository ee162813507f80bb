import { PALETTES } from 'constants/theme/palette';
import type { Marks } from './mark';
import { picture, type Files } from './output';

/** Xcode derives every other size from this one. */
const ICON_PIXELS = 1024;
const LOGO_POINTS = 120;

const contents = (entries: object): string =>
  `${JSON.stringify({ ...entries, info: { author: 'xcode', version: 1 } }, null, 2)}\n`;

function colorOf(hex: string): object {
  const [red, green, blue] = [1, 3, 5].map(at => `0x${hex.slice(at, at + 2)}`);
  return {
    idiom: 'universal',
    color: {
      'color-space': 'srgb',
      components: { red, green, blue, alpha: '1.000' },
    },
  };
}

export function iosCatalog(marks: Marks): Files {
  return {
    'Contents.json': contents({}),
    // The App Store refuses an icon with an alpha channel.
    'AppIcon.appiconset/icon.png': picture(
      marks.fullBleed,
      ICON_PIXELS,
    ).removeAlpha(),
    'AppIcon.appiconset/Contents.json': contents({
      images: [
        {
          filename: 'icon.png',
          idiom: 'universal',
          platform: 'ios',
          size: `${ICON_PIXELS}x${ICON_PIXELS}`,
        },
      ],
    }),
    'BootSplashLogo.imageset/logo@2x.png': picture(
      marks.rounded,
      LOGO_POINTS * 2,
    ),
    'BootSplashLogo.imageset/logo@3x.png': picture(
      marks.rounded,
      LOGO_POINTS * 3,
    ),
    'BootSplashLogo.imageset/Contents.json': contents({
      images: ['2x', '3x'].map(scale => ({
        filename: `logo@${scale}.png`,
        idiom: 'universal',
        scale,
      })),
    }),
    'Page.colorset/Contents.json': contents({
      colors: [
        colorOf(PALETTES.light.page),
        {
          ...colorOf(PALETTES.dark.page),
          appearances: [{ appearance: 'luminosity', value: 'dark' }],
        },
      ],
    }),
  };
}
