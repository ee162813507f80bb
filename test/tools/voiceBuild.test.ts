import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { clipPath, clipsIn, updateAudio } from 'tools/voice/audioFolder';

const passage = (clip: string, ...sentences: string[]) => ({
  clip,
  sentences: sentences.map(pinyin => [
    { spoken: pinyin.split(' '), pause: 'sentence' as const },
  ]),
});

test('a rebuild renders what changed or is missing, and removes what is unused', async context => {
  const folder = mkdtempSync(path.join(tmpdir(), 'voice-'));
  context.after(() => rmSync(folder, { recursive: true }));
  const timings = () =>
    JSON.parse(readFileSync(path.join(folder, 'timings.json'), 'utf8'));

  const first = await updateAudio(folder, {
    words: [['ni2', 'hao3'], ['ma1'], ['ma1'], ['lv4']],
    passages: [passage('kept', 'hao3'), passage('edited', 'lai2')],
  });
  assert.deepEqual(first.rendered, [
    'beep',
    'ni2_hao3',
    'ma1',
    'lv4',
    'kept',
    'edited',
  ]);
  const { kept } = timings();

  rmSync(clipPath('lv4', folder));
  const script = {
    words: [['ni2', 'hao3'], ['lv4'], ['ma3']],
    passages: [passage('kept', 'hao3'), passage('edited', 'lai2', 'qu4')],
  };
  assert.deepEqual(await updateAudio(folder, script), {
    rendered: ['lv4', 'ma3', 'edited'],
    removed: ['ma1'],
  });
  assert.deepEqual(timings().kept, kept);
  assert.equal(timings().edited.sentenceStartsMs.length, 2);

  writeFileSync(path.join(folder, 'manifest.json'), '{"voice": "another"}');
  const { rendered } = await updateAudio(folder, script);
  assert.deepEqual(rendered.toSorted(), clipsIn(folder).toSorted());
});
