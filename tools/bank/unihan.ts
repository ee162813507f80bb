import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { readSyllable } from 'core/pinyin/marks';
import type { Syllable } from 'core/pinyin/syllable';

/** The first level of the national character list (通用规范汉字表). */
const COMMON_CHARACTERS = 3500;

function readField(
  folder: string,
  file: string,
  field: string,
): Map<string, string> {
  const archive = path.join(folder, `Unihan_${file}.txt.bz2`);
  if (!existsSync(archive))
    throw new Error(
      `${archive} is missing. Install Debian's unicode-data, or name its folder with --unihan.`,
    );
  const text = execFileSync('bzcat', [archive], {
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
  return new Map(
    Array.from(
      text.matchAll(new RegExp(`^U\\+(\\w+)\\t${field}\\t(.+)$`, 'gm')),
      ([, code = '', value = '']) => [
        String.fromCodePoint(parseInt(code, 16)),
        value,
      ],
    ),
  );
}

const afterColon = (value: string): string =>
  value.slice(value.indexOf(':') + 1);

/** The common characters, each with its readings in the national list's dictionary. */
export function readCommonCharacters(folder: string): Map<string, Syllable[]> {
  const readings = readField(folder, 'Readings', 'kTGHZ2013');
  return new Map(
    [...readField(folder, 'OtherMappings', 'kTGH')]
      .filter(([, place]) => Number(afterColon(place)) <= COMMON_CHARACTERS)
      .map(([character]) => [
        character,
        (readings.get(character) ?? '')
          .split(' ')
          .flatMap(reading => readSyllable(afterColon(reading)) ?? []),
      ]),
  );
}
