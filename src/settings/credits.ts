interface Credit {
  /** The work and its makers, as they name themselves. */
  work: string;
  licence: keyof typeof LICENCE_URLS;
}

export const LICENCE_URLS = {
  'CC BY-SA 3.0 US': 'https://creativecommons.org/licenses/by-sa/3.0/us/',
  'CC BY-SA 3.0': 'https://creativecommons.org/licenses/by-sa/3.0/',
  'CC BY-SA 4.0': 'https://creativecommons.org/licenses/by-sa/4.0/',
  'CC BY 2.0 FR': 'https://creativecommons.org/licenses/by/2.0/fr/',
  'CC0 1.0': 'https://creativecommons.org/publicdomain/zero/1.0/',
  'Apache-2.0': 'https://www.apache.org/licenses/LICENSE-2.0',
  'OFL-1.1': 'https://openfontlicense.org/',
  Unicode: 'https://www.unicode.org/license.txt',
  MIT: 'https://opensource.org/license/mit',
  ISC: 'https://opensource.org/license/isc-license-txt',
} as const;

export const CREDIT_GROUPS = [
  'voice',
  'bank',
  'scorer',
  'fonts',
  'software',
] as const;

const YUE_TAN: Credit = {
  work: 'Shtooka cmn-caen-tan © 2009 Yue Tan; audio-cmn, Hugo Lopez',
  licence: 'CC BY-SA 3.0 US',
};

export const CREDITS: Record<
  (typeof CREDIT_GROUPS)[number],
  readonly Credit[]
> = {
  voice: [YUE_TAN],
  bank: [
    { work: 'CC-CEDICT, MDBG', licence: 'CC BY-SA 4.0' },
    { work: 'Unihan © Unicode, Inc.', licence: 'Unicode' },
    { work: 'jieba, Sun Junyi', licence: 'MIT' },
    { work: 'pinyin-pro, zh-lx', licence: 'MIT' },
  ],
  scorer: [
    { work: 'Mozilla Common Voice zh-CN', licence: 'CC0 1.0' },
    {
      work: 'AISHELL-1, AISHELL-3, Beijing Shell Shell Technology Co., Ltd.',
      licence: 'Apache-2.0',
    },
    YUE_TAN,
    {
      work: 'audio-cmn © 2013 Wang Chen, Lopez Hugo, Vion Nicolas',
      licence: 'CC BY-SA 3.0',
    },
    { work: 'Shtooka © 2006 Wei Gao, Vion Nicolas', licence: 'CC BY 2.0 FR' },
    { work: 'HanTTS © 2017 Junze Wu', licence: 'MIT' },
  ],
  fonts: [
    { work: 'LXGW WenKai 霞鹜文楷, LXGW', licence: 'OFL-1.1' },
    { work: 'Plus Jakarta Sans, Tokotype', licence: 'OFL-1.1' },
    { work: 'Lucide', licence: 'ISC' },
  ],
  software: [
    {
      work: 'React, React Native, React Navigation, Redux Toolkit, UI Kitten, Expo, FlashList, Nitro Sound, React Hook Form, i18next, Day.js, Valibot, uuid, pure-rand, Async Storage, NetInfo, Slider, DateTimePicker, SVG, Screens, Safe Area Context, Permissions, Localize, BootSplash, URL Polyfill',
      licence: 'MIT',
    },
    { work: 'Firebase JavaScript SDK, Notifee', licence: 'Apache-2.0' },
  ],
};
