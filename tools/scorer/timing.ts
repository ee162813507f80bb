import { SECTION_INDEXES, SECTIONS } from 'core/exam/sections';
import type { PaperItem } from 'core/exam/types';
import { seededRandom } from 'core/random';
import { decodeSection } from 'functions/scorer/decode';
import { scoreRecordings } from 'functions/scorer/exam';
import { loadModel } from 'functions/scorer/model';
import { best } from 'functions/scorer/numbers';
import { SAMPLE_RATE } from 'functions/scorer/samples';
import { recordOnPhone, type Take } from './speechFolder';

/** Scores an exam whose every section runs to its limit, from a cold start. Run it before anything else. */
export async function timeLongestExam(
  modelFolder: string,
  takes: readonly Take[],
): Promise<string> {
  const texts: PaperItem[][] = [];
  const recordings: Uint8Array[][] = [];
  for (const section of SECTION_INDEXES) {
    const suitable = takes.filter(
      take => take.section === Math.min(section, 3),
    );
    const take = best(suitable, ({ aac }) => aac.length);
    if (!take) return 'Timing an exam needs syllables, words and sentences.';
    const [speech] = await decodeSection(take.section, [take.aac]);
    const samples = new Float32Array(SECTIONS[section].limitSec * SAMPLE_RATE);
    samples.set(speech?.subarray(0, samples.length) ?? []);
    recordings.push([recordOnPhone([samples], seededRandom(section))]);
    texts.push(
      take.items.map(({ said }) => ({
        text: '',
        spoken: said,
        alternatives: [],
      })),
    );
  }
  const [characters = [], words = [], clauses = []] = texts;
  const passage = { id: '', title: '', clauses };
  const start = performance.now();
  await scoreRecordings(
    await loadModel(modelFolder),
    { characters, words, passage, topics: ['', ''] },
    recordings,
  );
  const seconds = ((performance.now() - start) / 1000).toFixed(1);
  const megabytes = Math.round(process.resourceUsage().maxRSS / 1024);
  return `A 13-minute exam, with loading and decoding: ${seconds} s. Peak memory of this process: ${megabytes} MB.`;
}
