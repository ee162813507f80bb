import { layOutPassage, type Sentence } from 'core/passage/layout';
import { passageClipName, PRACTICE_RECORDS } from 'core/passage/load';
import type { PassageRecord } from 'core/passage/types';
import type { Syllable } from 'core/pinyin/syllable';
import type { Pause, Phrase } from 'tools/voice/passage';

const COMMA = /[，：—…]/;

/** A passage as the voice takes it: its sentences, each cut into phrases. */
export function phrasesOf(record: PassageRecord): Phrase[][] {
  const spoken = record.spoken.split(' ');
  const starts = new Set(record.phraseStarts);

  const cut = ({ characters }: Sentence, lastPause: Pause): Phrase[] => {
    const phrases: { spoken: Syllable[]; pause: Pause }[] = [];
    for (const { character, syllableIndex } of characters) {
      if (syllableIndex !== null && starts.has(syllableIndex))
        phrases.push({ spoken: [], pause: 'phrase' });
      const phrase = phrases.at(-1);
      if (syllableIndex !== null)
        phrase?.spoken.push(spoken[syllableIndex] ?? '');
      else if (phrase && COMMA.test(character)) phrase.pause = 'comma';
    }
    return phrases.map(phrase =>
      phrase === phrases.at(-1) ? { ...phrase, pause: lastPause } : phrase,
    );
  };

  return layOutPassage({ text: record.body, syllables: spoken }).flatMap(
    paragraph =>
      paragraph.map(sentence =>
        cut(sentence, sentence === paragraph.at(-1) ? 'paragraph' : 'sentence'),
      ),
  );
}

export const practiceReadings = (): { clip: string; sentences: Phrase[][] }[] =>
  PRACTICE_RECORDS.map(record => ({
    clip: passageClipName('practice', record.number),
    sentences: phrasesOf(record),
  }));
