import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import * as v from 'valibot';
import { MAX_FILES_PER_SECTION, SECTIONS } from 'core/exam/sections';
import { resultsPath, scoreReplySchema } from 'core/exam/wire';
import { LOCAL_HOST, scoringUrl } from 'dev/emulators/addresses';
import { adminDatabase, recordOf } from './support/admin';
import { paper } from './support/paper';
import { shortReading, silence } from './support/recordings';
import { encode, formOf, newExam, newMembership } from './support/requests';
import { expired, newUser, type TestUser } from './support/users';

// One user sends one exam on one card to the Functions emulator: each wrong way first, then rightly.

const exam = newExam(paper);
const reading = shortReading(paper);
let user: TestUser;

before(async () => {
  user = await newUser();
});

const post = (body: BodyInit | null, token = user.token) =>
  fetch(scoringUrl(LOCAL_HOST), {
    method: 'POST',
    body,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

const withToken = (token: string) => post(formOf(exam, reading), token);
const withRequest = (changes: object) =>
  post(formOf({ ...exam, ...changes }, reading));
const withPaper = (changes: object) =>
  withRequest({ paper: { ...paper, ...changes } });
const withCharacter = (changes: object) =>
  withPaper({
    characters: paper.characters.with(0, {
      ...paper.characters[0]!,
      ...changes,
    }),
  });
const withSection2 = (files: Uint8Array[]) =>
  post(formOf(exam, reading.with(1, files)));

async function cutShort() {
  const { headers, rawBody } = await encode(formOf(exam, reading));
  return post(
    new Blob([rawBody.subarray(0, -1000)], { type: headers['content-type'] }),
  );
}

const tinyFiles = (count: number) => Array(count).fill(new Uint8Array(1));
const endlessPassage = {
  ...paper.passage,
  clauses: Array(100).fill(paper.passage.clauses[0]),
};

const REFUSALS: Record<string, Record<string, () => Promise<Response>>> = {
  '401 unauthenticated': {
    'no token': () => withToken(''),
    'a junk token': () => withToken('junk'),
    'an expired token': () => withToken(expired(user.token)),
  },
  '400 bad-request': {
    'another method': () => fetch(scoringUrl(LOCAL_HOST), { method: 'PUT' }),
    'no body': () => post(null),
    'a body that is no form': () => post(JSON.stringify(exam)),
    'a form cut short': cutShort,
    'an exam id that is a path': () => withRequest({ examId: 'a/b/c' }),
    'no payment': () => withRequest({ payment: undefined }),
    'a section with no file': () => withSection2([]),
    'a section with too many files': () =>
      withSection2(tinyFiles(MAX_FILES_PER_SECTION + 1)),
    'hundreds of files': () => withSection2(tinyFiles(200)),
  },
  '400 bad-paper': {
    'no paper': () => withRequest({ paper: null }),
    'too few characters': () =>
      withPaper({ characters: paper.characters.slice(1) }),
    'too few words': () => withPaper({ words: [] }),
    'an overlong passage': () => withPaper({ passage: endlessPassage }),
    'a syllable that Mandarin lacks': () => withCharacter({ spoken: ['xa1'] }),
    'a character with no reading': () => withCharacter({ spoken: [] }),
  },
  '402 bad-proof': {
    'a made-up proof': () =>
      withRequest({ payment: { source: 'card', proof: 'paid' } }),
    'a card passed off as a membership': () =>
      withRequest({ payment: { ...exam.payment, source: 'member' } }),
  },
  '402 membership-expired': {
    'a membership long over': () => withRequest({ payment: newMembership(0) }),
  },
  '413 too-large': {
    'an oversize request': () => withSection2([new Uint8Array(20e6)]),
  },
  '400 bad-audio': {
    'junk audio': () => withSection2([Buffer.alloc(5000, 'junk')]),
  },
  '413 audio-too-long': {
    'overlong audio': () => withSection2([silence(SECTIONS[2].limitSec + 10)]),
  },
  '422 no-speech': {
    silence: () => post(formOf(exam, Array(4).fill([silence(2)]))),
  },
};

for (const [expected, cases] of Object.entries(REFUSALS)) {
  for (const [name, send] of Object.entries(cases)) {
    test(`${name} gets ${expected}`, async () => {
      const response = await send();
      const { refusal, message } = await response.json();
      assert.equal(`${response.status} ${refusal}`, expected, message);
    });
  }
}

test('no refusal has spent the card: the exam is scored, and only its reply is kept', async () => {
  assert.deepEqual(await recordOf(user.uid), { cardsSpent: 0, results: 0 });
  const response = await withRequest({});
  const reply = v.parse(scoreReplySchema, await response.json());
  assert.ok(reply.result.sections[0] > 0 && reply.result.sections[1] > 0);
  assert.deepEqual(await recordOf(user.uid), { cardsSpent: 1, results: 1 });

  const stored = await adminDatabase
    .doc(`${resultsPath(user.uid)}/${exam.examId}`)
    .get();
  assert.deepEqual(stored.data(), {
    reply,
    expiresAt: stored.get('expiresAt'),
  });
});
