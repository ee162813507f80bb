import { copyFile, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';
import { loadBank } from 'core/bank/load';
import { readCedict } from 'tools/bank/cedict';
import { runCommand } from 'tools/shared/command';
import { projectPath } from 'tools/shared/paths';

const JAKARTA = projectPath(
  'node_modules/@expo-google-fonts/plus-jakarta-sans',
);
const WENKAI = projectPath('node_modules/@fontsource/lxgw-wenkai');
const OUTPUT = projectPath('assets/fonts');

/** Latin with the pinyin letters, and both kinds of punctuation. */
const LETTER_RANGES = [
  [0x20, 0x17f],
  [0x1cd, 0x1dc],
  [0x2010, 0x2027],
  [0x2190, 0x2199],
  [0x3000, 0x301f],
  [0xff01, 0xff5e],
] as const;

const letters = LETTER_RANGES.flatMap(([first, last]) =>
  Array.from({ length: last - first + 1 }, (_, offset) =>
    String.fromCodePoint(first + offset),
  ),
);

/** The bank's characters and, for the sake of imported passages, every one that occurs in a dictionary word. */
async function simplifiedCharacters(): Promise<string[]> {
  const words = (await readCedict())
    .filter(({ syllables }) => syllables.length > 1)
    .map(({ simplified }) => simplified);
  return [...words, ...loadBank().items.mono.map(({ text }) => text)];
}

// The files are named as Android's font resources must be.
runCommand(async () => {
  for (const style of ['400Regular', '600SemiBold', '700Bold']) {
    await copyFile(
      `${JAKARTA}/${style}/PlusJakartaSans_${style}.ttf`,
      `${OUTPUT}/font/plus_jakarta_sans_${parseInt(style)}.ttf`,
    );
  }
  // Despite its name, this file is the whole regular weight.
  const wenkai = await readFile(
    `${WENKAI}/files/lxgw-wenkai-latin-500-normal.woff2`,
  );
  const text = [...letters, ...(await simplifiedCharacters())].join('');
  await writeFile(
    `${OUTPUT}/font/lxgw_wenkai_400.ttf`,
    await subsetFont(wenkai, text, { targetFormat: 'sfnt' }),
  );
  await copyFile(
    `${JAKARTA}/LICENSE_FONT`,
    `${OUTPUT}/PlusJakartaSans-OFL.txt`,
  );
  await copyFile(`${WENKAI}/LICENSE`, `${OUTPUT}/LXGWWenKai-OFL.txt`);
});
