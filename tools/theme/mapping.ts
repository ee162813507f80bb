import eva from '@eva-design/eva/mapping.json';
import {
  MAIN_BUTTON_HEIGHT,
  RADIUS,
  SPACE,
  TARGET,
} from 'constants/theme/metrics';
import type { ColorToken } from 'constants/theme/palette';
import { FONTS, TYPE_SCALE } from 'constants/theme/typography';

type Variants = Record<string, object>;

/** An Eva component with its own parameters and states, and only the variants that the app uses. */
function restyle(
  name: keyof typeof eva.components,
  base: object,
  groups: Record<string, Variants> = {},
): object {
  const firstIsDefault = (variants: Variants): Variants =>
    Object.fromEntries(
      Object.keys(variants).map((variant, index) => [
        variant,
        { default: index === 0 },
      ]),
    );
  return {
    meta: {
      ...eva.components[name].meta,
      appearances: { default: { default: true } },
      variantGroups: Object.fromEntries(
        Object.entries(groups).map(([group, variants]) => [
          group,
          firstIsDefault(variants),
        ]),
      ),
    },
    appearances: { default: { mapping: base, variantGroups: groups } },
  };
}

function buttonFill(
  resting: ColorToken | 'transparent',
  pressed: ColorToken,
): object {
  return {
    backgroundColor: resting,
    state: { active: { backgroundColor: pressed } },
  };
}

/** The kit's controls in the app's look. Colours are palette tokens, resolved by the theme. */
export const KIT_MAPPING = {
  components: {
    Button: restyle(
      'Button',
      {
        borderRadius: RADIUS.button,
        paddingVertical: SPACE.s,
        paddingHorizontal: SPACE.l,
        minWidth: TARGET,
      },
      {
        status: {
          primary: buttonFill('brand', 'brandPressed'),
          secondary: buttonFill('blueSoft', 'outline'),
          plain: buttonFill('card', 'outline'),
          ghost: buttonFill('transparent', 'outline'),
          danger: buttonFill('pinkSoft', 'outline'),
        },
        size: {
          large: { minHeight: MAIN_BUTTON_HEIGHT },
          small: { minHeight: TARGET },
        },
      },
    ),
    Divider: restyle('Divider', { height: 1, backgroundColor: 'track' }),
    Input: restyle('Input', {
      minHeight: TARGET + SPACE.xs,
      paddingHorizontal: SPACE.m,
      borderRadius: RADIUS.input,
      borderWidth: 1,
      borderColor: 'outline',
      backgroundColor: 'card',
      textMarginHorizontal: SPACE.s,
      textFontFamily: FONTS.interface,
      textFontSize: TYPE_SCALE.body.fontSize,
      textColor: 'text',
      placeholderColor: 'muted',
      state: { focused: { borderColor: 'brand' } },
    }),
  },
};
