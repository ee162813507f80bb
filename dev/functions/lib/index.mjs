// ../dev/functions/index.ts
import path2 from 'node:path';

// scoreExam.ts
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';

// answer.ts
import * as logger from 'firebase-functions/logger';

// ../core/exam/wire.ts
import * as v from 'valibot';

// ../core/pinyin/sounds.ts
var FULL_TONES = [1, 2, 3, 4];
var NEUTRAL_TONE = 5;

// ../core/pinyin/inventory.ts
var SPELLINGS = `
a ai an ang ao ba bai ban bang bao bei ben beng bi bian biao bie bin bing bo
bu ca cai can cang cao ce cen ceng cha chai chan chang chao che chen cheng chi
chong chou chu chua chuai chuan chuang chui chun chuo ci cong cou cu cuan cui
cun cuo da dai dan dang dao de dei den deng di dia dian diao die ding diu dong
dou du duan dui dun duo e ei en eng er fa fan fang fei fen feng fo fou fu ga
gai gan gang gao ge gei gen geng gong gou gu gua guai guan guang gui gun guo
ha hai han hang hao he hei hen heng hong hou hu hua huai huan huang hui hun
huo ji jia jian jiang jiao jie jin jing jiong jiu ju juan jue jun ka kai kan
kang kao ke kei ken keng kong kou ku kua kuai kuan kuang kui kun kuo la lai
lan lang lao le lei leng li lia lian liang liao lie lin ling liu lo long lou
lu luan lun luo lv lve ma mai man mang mao me mei men meng mi mian miao mie min
ming miu mo mou mu na nai nan nang nao ne nei nen neng ni nian niang niao nie
nin ning niu nong nou nu nuan nuo nv nve o ou pa pai pan pang pao pei pen peng
pi pian piao pie pin ping po pou pu qi qia qian qiang qiao qie qin qing qiong
qiu qu quan que qun ran rang rao re ren reng ri rong rou ru ruan rui run ruo
sa sai san sang sao se sen seng sha shai shan shang shao she shei shen sheng
shi shou shu shua shuai shuan shuang shui shun shuo si song sou su suan sui
sun suo ta tai tan tang tao te teng ti tian tiao tie ting tong tou tu tuan tui
tun tuo wa wai wan wang wei wen weng wo wu xi xia xian xiang xiao xie xin xing
xiong xiu xu xuan xue xun ya yan yang yao ye yi yin ying yo yong you yu yuan
yue yun za zai zan zang zao ze zei zen zeng zha zhai zhan zhang zhao zhe zhei
zhen zheng zhi zhong zhou zhu zhua zhuai zhuan zhuang zhui zhun zhuo zi zong
zou zu zuan zui zun zuo
`
  .trim()
  .split(/\s+/);

// ../core/pinyin/syllable.ts
var UNABBREVIATED = {
  iu: 'iou',
  ui: 'uei',
  un: 'uen',
};
function soundsOf(spelling) {
  const initial = /^([zcs]h|[^aoeyw])?/.exec(spelling)?.[0] ?? '';
  const rest = spelling
    .replace(/^([jqxy])u/, '$1v')
    .replace(/^([zcs])i$/, '$1-iz')
    .replace(/^([zcs]h|r)i$/, '$1-izh')
    .slice(initial.length)
    .replace(/^y(?=[iv])|^w(?=u)/, '')
    .replace(/^y/, 'i')
    .replace(/^w/, 'u');
  return { initial, final: UNABBREVIATED[rest] ?? rest };
}
var soundKey = ({ initial, final }) =>
  `${initial}+${final === '-izh' ? '-iz' : final}`;
var SOUNDS_BY_SPELLING = new Map(
  SPELLINGS.map(spelling => [spelling, soundsOf(spelling)]),
);
var SPELLING_BY_SOUNDS = new Map(
  [...SOUNDS_BY_SPELLING].map(([spelling, sounds]) => [
    soundKey(sounds),
    spelling,
  ]),
);
var isErhua = syllable2 =>
  syllable2[syllable2.length - 2] === 'r' && syllable2.slice(0, -1) !== 'er';
var spellingOf = syllable2 => syllable2.slice(0, isErhua(syllable2) ? -2 : -1);
function partsOf(text) {
  const sounds = SOUNDS_BY_SPELLING.get(spellingOf(text));
  const tone = Number(text.slice(-1));
  if (!sounds || !(tone >= 1 && tone <= 5)) return void 0;
  return {
    initial: sounds.initial,
    final: sounds.final,
    tone,
    erhua: isErhua(text),
  };
}
var isSyllable = text => partsOf(text) !== void 0;
function parseSyllable(syllable2) {
  const parts = partsOf(syllable2);
  if (!parts)
    throw new Error(
      `"${syllable2}" is not a Mandarin syllable in numbered pinyin`,
    );
  return parts;
}
function spellSyllable(parts) {
  const spelling = SPELLING_BY_SOUNDS.get(soundKey(parts));
  return spelling && `${spelling}${parts.erhua ? 'r' : ''}${parts.tone}`;
}
var toneOf = syllable2 => Number(syllable2.slice(-1));
var withTone = (syllable2, tone) => `${syllable2.slice(0, -1)}${tone}`;

// ../core/pinyin/contrasts.ts
var CONTRASTS = [
  'n/l',
  'f/h',
  'z/zh',
  'c/ch',
  's/sh',
  'r/l',
  'in/ing',
  'en/eng',
  'an/ang',
  '\xFC/i',
  'o/e',
  'aspiration',
  'tone2/3',
  'tone1/4',
  'sandhi',
  'neutral',
  'erhua',
];
function oneWay(part, ...pairs) {
  const slips = new Map(pairs);
  return parts =>
    slips.has(parts[part])
      ? { ...parts, [part]: slips.get(parts[part]) }
      : void 0;
}
function bothWays(part, ...pairs) {
  return oneWay(
    part,
    ...pairs,
    ...pairs.map(([first, second]) => [second, first]),
  );
}
var FINALS_OF_F_AND_H = [
  ['u', 'u'],
  ['a', 'ua'],
  ['o', 'uo'],
  ['ei', 'uei'],
  ['an', 'uan'],
  ['en', 'uen'],
  ['ang', 'uang'],
  ['eng', 'ong'],
];
var slipFH = parts => {
  if (parts.initial !== 'f' && parts.initial !== 'h') return void 0;
  const fromF = parts.initial === 'f';
  const pair = FINALS_OF_F_AND_H.find(
    finals => finals[fromF ? 0 : 1] === parts.final,
  );
  return (
    pair && { ...parts, initial: fromF ? 'h' : 'f', final: pair[fromF ? 1 : 0] }
  );
};
var SLIPS = {
  'n/l': bothWays('initial', ['n', 'l']),
  'f/h': slipFH,
  'z/zh': bothWays('initial', ['z', 'zh']),
  'c/ch': bothWays('initial', ['c', 'ch']),
  's/sh': bothWays('initial', ['s', 'sh']),
  'r/l': oneWay('initial', ['r', 'l']),
  'in/ing': bothWays('final', ['in', 'ing']),
  'en/eng': bothWays('final', ['en', 'eng']),
  'an/ang': bothWays('final', ['an', 'ang'], ['ian', 'iang'], ['uan', 'uang']),
  '\xFC/i': oneWay(
    'final',
    ['v', 'i'],
    ['ve', 'ie'],
    ['van', 'ian'],
    ['vn', 'in'],
  ),
  'o/e': oneWay('final', ['o', 'e']),
  aspiration: oneWay(
    'initial',
    ['p', 'b'],
    ['t', 'd'],
    ['k', 'g'],
    ['q', 'j'],
    ['c', 'z'],
    ['ch', 'zh'],
  ),
  'tone2/3': bothWays('tone', [2, 3]),
  'tone1/4': bothWays('tone', [1, 4]),
  erhua: oneWay('erhua', [true, false]),
};
function twinOf(syllable2, contrast) {
  if (contrast === 'sandhi' || contrast === 'neutral') return void 0;
  const slipped = SLIPS[contrast](parseSyllable(syllable2));
  return slipped && spellSyllable(slipped);
}

// ../core/exam/wire.ts
var REQUEST_FIELD = 'request';
var SECTION_FIELDS = ['section1', 'section2', 'section3', 'section4'];
var READY_STATUS = 204;
var resultsPath = uid => `users/${uid}/results`;
var REFUSAL_STATUS = {
  'bad-request': 400,
  'bad-paper': 400,
  'bad-audio': 400,
  unauthenticated: 401,
  'bad-proof': 402,
  'membership-expired': 402,
  'card-spent': 402,
  'already-scored': 409,
  'too-large': 413,
  'audio-too-long': 413,
  'no-speech': 422,
  'daily-limit': 429,
  'no-verifier': 503,
};
var syllable = v.pipe(v.string(), v.check(isSyllable, 'Not a syllable'));
var paperItem = v.object({
  text: v.string(),
  spoken: v.array(syllable),
  alternatives: v.array(v.array(syllable)),
});
var paper = v.object({
  characters: v.array(paperItem),
  words: v.array(paperItem),
  passage: v.object({
    id: v.string(),
    title: v.string(),
    clauses: v.array(paperItem),
  }),
  topics: v.tuple([v.string(), v.string()]),
});
var source = v.picklist(['member', 'card']);
var scoreRequestSchema = v.object({
  examId: v.pipe(v.string(), v.uuid()),
  paper,
  payment: v.object({ source, proof: v.string() }),
});
var result = v.object({
  sections: v.tuple([v.number(), v.number(), v.number(), v.number()]),
  total: v.number(),
  mistakes: v.array(
    v.object({
      section: v.picklist([1, 2, 3]),
      index: v.number(),
      syllable: v.string(),
      expected: syllable,
      heard: v.nullable(syllable),
      kind: v.picklist(['wrong', 'flawed']),
      span: v.nullable(
        v.object({ file: v.number(), startMs: v.number(), endMs: v.number() }),
      ),
    }),
  ),
  weakContrasts: v.array(v.picklist(CONTRASTS)),
  notJudged: v.array(
    v.picklist(['vocabulary', 'grammar', 'topic', 'intonation']),
  ),
});
var scoreReplySchema = v.object({
  result,
  /** What paid for it. After a lost reply, that is what the first sending named. */
  paidWith: v.object({ source, purchaseId: v.string() }),
});
var refusalReplySchema = v.object({
  refusal: v.picklist(Object.keys(REFUSAL_STATUS)),
  message: v.string(),
});

// refusal.ts
var Refused = class extends Error {
  constructor(refusal, message) {
    super(message);
    this.refusal = refusal;
  }
  refusal;
};

// upload.ts
import * as v2 from 'valibot';

// ../core/exam/sections.ts
var SECTION_INDEXES = [1, 2, 3, 4];
var SECTIONS = {
  1: { limitSec: 210, maxScore: 10 },
  2: { limitSec: 150, maxScore: 20 },
  3: { limitSec: 240, maxScore: 30 },
  4: { limitSec: 180, maxScore: 40 },
};
var PAPER_SIZE = {
  characters: 100,
  words: 50,
  passageSyllables: 400,
};
var MAX_FILES_PER_SECTION = 40;

// multipart.ts
import { pipeline } from 'node:stream/promises';
import busboy from 'busboy';
async function parseForm(headers, body, maxParts) {
  const form = { fields: /* @__PURE__ */ new Map(), files: [] };
  const parser = busboy({ headers, limits: { parts: maxParts + 1 } });
  parser
    .on('partsLimit', () => parser.destroy(new Error('Too many parts')))
    .on('field', (field, value) => form.fields.set(field, value))
    .on('file', (field, stream) => {
      const chunks = [];
      stream
        .on('data', chunk => chunks.push(chunk))
        .on('end', () =>
          form.files.push({ field, bytes: Buffer.concat(chunks) }),
        )
        .on('error', error2 => parser.destroy(error2));
    });
  await pipeline([body], parser);
  return form;
}

// paperCheck.ts
var MAX_WORD_SYLLABLES = 4;
var MAX_ALTERNATIVES = 64;
var MAX_TEXT_LENGTH = 200;
function fits({ text, spoken, alternatives }, maxSyllables) {
  return (
    text.length <= MAX_TEXT_LENGTH &&
    alternatives.length <= MAX_ALTERNATIVES &&
    [spoken, ...alternatives].every(
      ({ length }) =>
        length > 0 && length <= Math.min(maxSyllables, text.length),
    )
  );
}
function demand(holds, need) {
  if (!holds) throw new Refused('bad-paper', `The paper needs ${need}.`);
}
function checkPaper({ characters, words, passage }) {
  demand(
    characters.length === PAPER_SIZE.characters &&
      characters.every(item => fits(item, 1)),
    `${PAPER_SIZE.characters} characters of one syllable`,
  );
  demand(
    words.length === PAPER_SIZE.words &&
      words.every(item => fits(item, MAX_WORD_SYLLABLES)),
    `${PAPER_SIZE.words} words of 1 to ${MAX_WORD_SYLLABLES} syllables`,
  );
  const { length } = passage.clauses.flatMap(({ spoken }) => spoken);
  demand(
    length > 0 &&
      length <= PAPER_SIZE.passageSyllables &&
      passage.clauses.every(item => fits(item, length)),
    `a passage of 1 to ${PAPER_SIZE.passageSyllables} syllables, in clauses`,
  );
}

// upload.ts
var MAX_REQUEST_MB = 20;
var MAX_PARTS = 1 + SECTION_FIELDS.length * MAX_FILES_PER_SECTION;
var requestText = v2.pipe(v2.string(), v2.parseJson(), scoreRequestSchema);
function requestOf({ fields }) {
  const parsed = v2.safeParse(requestText, fields.get(REQUEST_FIELD), {
    abortEarly: true,
  });
  if (parsed.success) return parsed.output;
  const place = v2.getDotPath(parsed.issues[0]) ?? REQUEST_FIELD;
  throw new Refused(
    place.startsWith('paper') ? 'bad-paper' : 'bad-request',
    `"${place}" is missing or not valid.`,
  );
}
function filesOf({ files }, field) {
  const own = files.filter(file => file.field === field);
  if (own.length === 0 || own.length > MAX_FILES_PER_SECTION)
    throw new Refused(
      'bad-request',
      `"${field}" needs 1 to ${MAX_FILES_PER_SECTION} files.`,
    );
  return own.map(({ bytes }) => bytes);
}
async function readUpload(headers, body) {
  if (body.length > MAX_REQUEST_MB * 1e6)
    throw new Refused(
      'too-large',
      `A request may hold ${MAX_REQUEST_MB} MB at most.`,
    );
  const form = await parseForm(headers, body, MAX_PARTS).catch(() => {
    throw new Refused(
      'bad-request',
      `The body must be a whole multipart form of ${MAX_PARTS} parts at most.`,
    );
  });
  const request = requestOf(form);
  checkPaper(request.paper);
  return {
    ...request,
    recordings: SECTION_FIELDS.map(field => filesOf(form, field)),
  };
}

// answer.ts
async function callerOf({ headers }, auth) {
  const token = /^Bearer (.+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
  const { uid } = await auth.verifyIdToken(token).catch(() => {
    throw new Refused(
      'unauthenticated',
      'The Authorization header needs a current ID token.',
    );
  });
  return uid;
}
function verifierOf({ verifier }) {
  if (!verifier)
    throw new Refused('no-verifier', 'This server cannot check purchases.');
  return verifier;
}
async function scoreCall(call, backend) {
  const { ledger } = backend;
  const uid = await callerOf(call, backend.auth);
  const {
    examId,
    paper: paper2,
    payment,
    recordings,
  } = await readUpload(call.headers, call.rawBody ?? Buffer.alloc(0));
  const sending = { uid, examId, now: backend.now() };
  const stored = await ledger.storedReply(sending);
  if (stored) return stored;
  const purchase = await verifierOf(backend).verify(payment);
  if (purchase?.source !== payment.source)
    throw new Refused('bad-proof', 'The store does not know this purchase.');
  const claim = { ...sending, purchase };
  const standing = await ledger.standing(claim);
  if (standing.state === 'scored') return standing.reply;
  return ledger.settle(claim, await backend.score(paper2, recordings));
}
async function answer(call, backend) {
  try {
    if (call.method === 'POST')
      return { status: 200, body: await scoreCall(call, backend) };
    if (call.method !== 'GET')
      throw new Refused('bad-request', 'An exam is sent with POST.');
    verifierOf(backend);
    return { status: READY_STATUS };
  } catch (error2) {
    if (error2 instanceof Refused) {
      const { refusal, message } = error2;
      return { status: REFUSAL_STATUS[refusal], body: { refusal, message } };
    }
    logger.error(error2 instanceof Error ? error2.stack : 'Scoring failed');
    return { status: 500 };
  }
}

// ledger.ts
import { hash } from 'node:crypto';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';

// ../core/calendar/day.ts
var SECOND_MS = 1e3;
var MINUTE_MS = 60 * SECOND_MS;
var HOUR_MS = 60 * MINUTE_MS;
var DAY_MS = 24 * HOUR_MS;

// ../core/entitlement/grace.ts
var GRACE_MS = 7 * DAY_MS;
var isHonoured = (expiresAt, now) => now <= expiresAt + GRACE_MS;

// allowance.ts
var EXAMS_PER_DAY = 30;
function afterPaying(purchase, paidAt, now) {
  if (purchase.source === 'card' && paidAt.length > 0)
    throw new Refused('card-spent', 'This card has paid for another exam.');
  if (purchase.source === 'member' && !isHonoured(purchase.expiresAt, now))
    throw new Refused('membership-expired', 'This membership has expired.');
  const recent = paidAt.filter(time => now - time < DAY_MS);
  if (recent.length >= EXAMS_PER_DAY)
    throw new Refused(
      'daily-limit',
      `A membership pays for ${EXAMS_PER_DAY} exams in 24 hours.`,
    );
  return [...recent, now];
}

// ledger.ts
var RESULT_LIFE_MS = 30 * DAY_MS;
var keyOf = ({ source: source2, id }) => hash('sha256', `${source2}:${id}`);
var Ledger = class {
  constructor(database) {
    this.database = database;
  }
  database;
  /** Firestore deletes an expired result some time later, so the date is checked here too. */
  async storedReply(sending, reader = this.database) {
    const [snapshot] = await reader.getAll(this.resultOf(sending));
    const stored = snapshot?.data();
    return stored && sending.now < stored.expiresAt.toMillis()
      ? stored.reply
      : null;
  }
  /** Refuses a claim that is neither scored already nor able to pay. Writes nothing. */
  async standing(claim, reader = this.database) {
    const snapshots = await reader.getAll(
      this.chargeOf(claim),
      this.purchaseOf(claim),
    );
    const [charge, purchase] = snapshots.map(snapshot => snapshot.data());
    if (!charge) {
      const paidAt = afterPaying(
        claim.purchase,
        purchase?.paidAt ?? [],
        claim.now,
      );
      return { state: 'payable', paidAt };
    }
    const isHers =
      charge.uid === claim.uid || charge.purchaseKey === keyOf(claim.purchase);
    const reply =
      isHers && (await this.storedReply({ ...claim, uid: charge.uid }, reader));
    if (!reply)
      throw new Refused(
        'already-scored',
        'This exam has been scored, and its result is not available.',
      );
    return { state: 'scored', reply };
  }
  /** Spends and stores in one transaction. If another sending got there first, its reply stands. */
  settle(claim, result2) {
    const { uid, purchase, now } = claim;
    return this.database.runTransaction(async transaction => {
      const standing = await this.standing(claim, transaction);
      if (standing.state === 'scored') return standing.reply;
      const paidWith = { source: purchase.source, purchaseId: purchase.id };
      const stored = {
        reply: { result: result2, paidWith },
        expiresAt: Timestamp.fromMillis(now + RESULT_LIFE_MS),
      };
      const charge = { uid, purchaseKey: keyOf(purchase) };
      const entitlement =
        purchase.source === 'card'
          ? { cardsSpent: FieldValue.increment(1) }
          : { memberUntil: Timestamp.fromMillis(purchase.expiresAt) };
      transaction
        .create(this.chargeOf(claim), charge)
        .set(this.purchaseOf(claim), { paidAt: standing.paidAt })
        .set(this.resultOf(claim), stored)
        .set(this.database.doc(`entitlements/${uid}`), entitlement, {
          merge: true,
        });
      return stored.reply;
    });
  }
  chargeOf({ examId }) {
    return this.database.doc(`charges/${examId}`);
  }
  purchaseOf({ purchase }) {
    return this.database.doc(`purchases/${keyOf(purchase)}`);
  }
  resultOf({ uid, examId }) {
    return this.database.doc(`${resultsPath(uid)}/${examId}`);
  }
};

// region.ts
var REGION = 'asia-east2';

// ../core/exam/marking.ts
var HUNDREDTHS_PER_MISTAKE = {
  1: { wrong: 10, flawed: 5 },
  2: { wrong: 20, flawed: 10 },
  3: { wrong: 10, flawed: 0 },
};
var FLOAT_SLACK = 1e-6;
var toHundredths = marks => Math.floor(marks * 100 + FLOAT_SLACK);
function deductionFor(mistakes) {
  const hundredths = mistakes.reduce(
    (sum2, { section, kind }) => sum2 + HUNDREDTHS_PER_MISTAKE[section][kind],
    0,
  );
  return hundredths / 100;
}
function sectionScore(section, deduction) {
  const { maxScore } = SECTIONS[section];
  const score = Math.min(maxScore, Math.max(0, maxScore - deduction));
  return toHundredths(score) / 100;
}
var totalOf = sections =>
  sections.reduce((sum2, score) => sum2 + toHundredths(score), 0) / 100;

// scorer/decode.ts
import {
  ADTS,
  BufferSource,
  Input,
  MATROSKA,
  MP4,
  OGG,
  WAVE,
  WEBM,
} from 'mediabunny';

// scorer/codecs.ts
import { AudioSampleSink, EncodedPacketSink } from 'mediabunny';

// scorer/samples.ts
var SAMPLE_RATE = 16e3;
var ZERO_CROSSINGS = 12;
var PASS_BAND = 0.97;
var PHASES = 320;
function concatenate(parts) {
  const whole = new Float32Array(
    parts.reduce((total, { length }) => total + length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    whole.set(part, offset);
    offset += part.length;
  }
  return whole;
}
function windowedSinc(cutoff, reach, phase) {
  return Float32Array.from({ length: 2 * reach + 1 }, (_, tap) => {
    const angle = Math.PI * (tap - reach - phase);
    const sinc = angle === 0 ? cutoff : Math.sin(angle * cutoff) / angle;
    return (sinc * (1 + Math.cos(angle / (reach + 1)))) / 2;
  });
}
function toModelRate(samples, rate) {
  if (rate === SAMPLE_RATE) return samples;
  const cutoff = PASS_BAND * Math.min(1, SAMPLE_RATE / rate);
  const reach = Math.ceil(ZERO_CROSSINGS / cutoff);
  const margin = new Float32Array(reach);
  const padded = concatenate([margin, samples, margin]);
  const kernels = [];
  const output = new Float32Array(
    Math.floor((samples.length * SAMPLE_RATE) / rate),
  );
  for (let index = 0; index < output.length; index++) {
    const position = Math.floor((index * rate * PHASES) / SAMPLE_RATE);
    const first = Math.floor(position / PHASES);
    const phase = position - first * PHASES;
    const kernel = (kernels[phase] ??= windowedSinc(
      cutoff,
      reach,
      phase / PHASES,
    ));
    let value = 0;
    for (let tap = 0; tap < kernel.length; tap++)
      value += (kernel[tap] ?? 0) * (padded[first + tap] ?? 0);
    output[index] = value;
  }
  return output;
}

// scorer/codecs.ts
async function* aacChunks(track) {
  const { decoder: createDecoder } = await import('@audio/decode-aac');
  const config = await track.getDecoderConfig();
  const decoder = await createDecoder({ asc: config.description });
  try {
    for await (const { data } of new EncodedPacketSink(track).packets())
      yield decoder.decode(data);
  } finally {
    decoder.free();
  }
}
async function* opusChunks(track) {
  const { OpusDecoder } = await import('opus-decoder');
  const decoder = new OpusDecoder({ sampleRate: SAMPLE_RATE, channels: 1 });
  await decoder.ready;
  try {
    for await (const { data } of new EncodedPacketSink(track).packets())
      yield decoder.decodeFrame(data);
  } finally {
    decoder.free();
  }
}
async function* pcmChunks(track) {
  for await (const sample of new AudioSampleSink(track).samples()) {
    const channelData = Array.from(
      { length: sample.numberOfChannels },
      (_, planeIndex) => {
        const channel = new Float32Array(sample.numberOfFrames);
        sample.copyTo(channel, { planeIndex, format: 'f32-planar' });
        return channel;
      },
    );
    sample.close();
    yield { channelData, sampleRate: sample.sampleRate };
  }
}
function chunksOf(track) {
  if (track.codec === 'aac') return aacChunks(track);
  return track.codec === 'opus' ? opusChunks(track) : pcmChunks(track);
}

// scorer/recordingError.ts
var RecordingError = class extends Error {
  constructor(reason, message) {
    super(message);
    this.reason = reason;
  }
  reason;
};

// scorer/decode.ts
var FORMATS = [MP4, WEBM, MATROSKA, WAVE, OGG, ADTS];
var SPARE_SECONDS = 5;
var LOWEST_RATE = 8e3;
var HIGHEST_RATE = 96e3;
function toMono({ channelData }) {
  const mono = new Float32Array(channelData[0]?.length ?? 0);
  for (const channel of channelData)
    for (let index = 0; index < mono.length; index++) {
      const sample = Math.max(-1, Math.min(1, channel[index] || 0));
      mono[index] = (mono[index] ?? 0) + sample / channelData.length;
    }
  return mono;
}
async function decodeFile(bytes, maxSeconds) {
  const input = new Input({
    source: new BufferSource(bytes),
    formats: FORMATS,
  });
  const track = await input.getPrimaryAudioTrack();
  if (!track) throw new Error('No audio track');
  const parts = [];
  let rate = SAMPLE_RATE;
  let length = 0;
  for await (const chunk of chunksOf(track)) {
    const mono = toMono(chunk);
    if (mono.length === 0) continue;
    rate = chunk.sampleRate;
    if (rate < LOWEST_RATE || rate > HIGHEST_RATE)
      throw new Error('Unusable sample rate');
    length += mono.length;
    if (length > maxSeconds * rate) return 'too-long';
    parts.push(mono);
  }
  return toModelRate(concatenate(parts), rate);
}
async function decodeSection(section, files) {
  const { limitSec } = SECTIONS[section];
  const decoded = [];
  let secondsLeft = limitSec + SPARE_SECONDS;
  for (const bytes of files) {
    const samples = await decodeFile(bytes, secondsLeft).catch(() => {
      throw new RecordingError(
        'bad-audio',
        `A recording of section ${section} is damaged, or is not AAC, Opus or WAV at 8 to 96 kHz.`,
      );
    });
    if (samples === 'too-long')
      throw new RecordingError(
        'audio-too-long',
        `The audio of section ${section} is longer than its ${limitSec} seconds.`,
      );
    secondsLeft -= samples.length / SAMPLE_RATE;
    decoded.push(samples);
  }
  return decoded;
}

// scorer/numbers.ts
var sum = values => values.reduce((total, value) => total + value, 0);
var mean = values => sum(values) / Math.max(1, values.length);
function best(values, measure) {
  let winner;
  let highest = -Infinity;
  for (const value of values) {
    const height = measure(value);
    if (height > highest) [winner, highest] = [value, height];
  }
  return winner;
}
var marksLost = (ladder, amount) =>
  ladder.findLast(([from]) => amount >= from)?.[1] ?? 0;

// scorer/viterbi.ts
var Search = class {
  constructor(graph, stepCount) {
    this.graph = graph;
    this.stepCount = stepCount;
    const { arcs, junctions, jumpCosts } = graph;
    this.states = Int32Array.from(arcs.flatMap(({ states }) => states));
    this.stateCost = new Float64Array(this.states.length).fill(Infinity);
    this.enteredAt = new Int32Array(this.states.length);
    this.junctionCost = Float64Array.from(
      { length: junctions },
      (_, junction) =>
        junction && jumpCosts.forward + junction * jumpCosts.perJunction,
    );
    this.lastArc = new Int32Array(stepCount * junctions);
    this.lastStart = new Int32Array(stepCount * junctions);
  }
  graph;
  stepCount;
  states;
  /** The cheapest path into each state of each arc, and the step at which it entered the arc. */
  stateCost;
  enteredAt;
  junctionCost;
  /** For each step and junction, the arc that ended there and the step at which it began. */
  lastArc;
  lastStart;
  advance(step, costs) {
    const { states, stateCost, enteredAt, junctionCost, graph } = this;
    const reached = new Float64Array(graph.junctions).fill(Infinity);
    let first = 0;
    let arc = 0;
    for (const { from, to, cost, states: chain } of graph.arcs) {
      let arriving = (junctionCost[from] ?? 0) + cost;
      let arrivingSince = step;
      const last = first + chain.length - 1;
      for (let slot = first; slot <= last; slot++) {
        const staying = stateCost[slot] ?? 0;
        const stayingSince = enteredAt[slot] ?? 0;
        if (arriving < staying) enteredAt[slot] = arrivingSince;
        stateCost[slot] =
          (arriving < staying ? arriving : staying) +
          (costs[states[slot] ?? 0] ?? 0);
        arriving = staying;
        arrivingSince = stayingSince;
      }
      const total = stateCost[last] ?? 0;
      if (total < (reached[to] ?? 0)) {
        reached[to] = total;
        this.lastArc[step * graph.junctions + to] = arc;
        this.lastStart[step * graph.junctions + to] = enteredAt[last] ?? 0;
      }
      first = last + 1;
      arc++;
    }
    this.junctionCost = reached;
  }
  /** One sweep finds the cheapest jump in this direction into every junction. */
  jump(step, direction) {
    const { junctionCost, lastArc, lastStart } = this;
    const { junctions, jumpCosts } = this.graph;
    const opening = jumpCosts[direction];
    const row = step * junctions;
    let carried = Infinity;
    let source2 = 0;
    for (let passed = 0; passed < junctions; passed++) {
      const junction =
        direction === 'forward' ? passed : junctions - 1 - passed;
      const own = junctionCost[junction] ?? 0;
      if (carried < own) {
        junctionCost[junction] = carried;
        lastArc[row + junction] = lastArc[row + source2] ?? 0;
        lastStart[row + junction] = lastStart[row + source2] ?? 0;
      } else if (own + opening < carried) {
        carried = own + opening;
        source2 = junction;
      }
      carried += jumpCosts.perJunction;
    }
  }
  trace() {
    const { arcs, junctions } = this.graph;
    const path3 = [];
    let junction = junctions - 1;
    for (let end = this.stepCount; end > 0;) {
      const cell = (end - 1) * junctions + junction;
      const arc = arcs[this.lastArc[cell] ?? 0];
      const start = this.lastStart[cell] ?? 0;
      path3.push({ ...arc, start, end });
      [junction, end] = [arc.from, start];
    }
    return path3.reverse();
  }
};
function cheapestPath(graph, steps) {
  const search = new Search(graph, steps.length);
  steps.forEach((costs, step) => {
    search.advance(step, costs);
    search.jump(step, 'forward');
    search.jump(step, 'back');
  });
  return search.trace();
}

// scorer/align.ts
var COSTS = { added: 0.15, skip: 0.3, back: 0.65, perSyllableJumped: 0.03 };
var QUICK_SYLLABLE_STEPS = 8;
function arcsOf(text, { silence, anySyllable }, addedCost) {
  return [...text, []].flatMap((readings, from) => [
    { kind: 'pause', from, to: from, states: [silence], cost: 0 },
    ...anySyllable.map(states => ({
      kind: 'added',
      from,
      to: from,
      states,
      cost: addedCost,
    })),
    ...readings.map(states => ({
      kind: 'read',
      from,
      to: from + 1,
      states,
      cost: 0,
    })),
  ]);
}
function align(text, misfit, syllableSteps) {
  const graph = {
    arcs: arcsOf(text, misfit, COSTS.added * syllableSteps),
    junctions: text.length + 1,
    jumpCosts: {
      forward: COSTS.skip * syllableSteps,
      back: COSTS.back * syllableSteps,
      perJunction: COSTS.perSyllableJumped * syllableSteps,
    },
  };
  return cheapestPath(graph, misfit.steps)
    .filter(({ kind }) => kind !== 'pause')
    .map(({ kind, from, states, start, end }) => ({
      start,
      end,
      place: from,
      isAdded: kind === 'added',
      misfit: mean(
        misfit.steps
          .slice(start, end)
          .map(row => Math.min(...states.map(state => row[state] ?? 0))),
      ),
    }));
}
var findSyllables = misfit => align([], misfit, QUICK_SYLLABLE_STEPS);

// scorer/rivals.ts
var BASES = SPELLINGS.map(spelling => parseSyllable(`${spelling}1`));
function twins(meant) {
  return CONTRASTS.flatMap(contrast => {
    const syllable2 = twinOf(meant, contrast);
    if (!syllable2) return [];
    if (contrast === 'erhua')
      return { syllable: syllable2, contrast, kind: 'erhua' };
    return {
      syllable: syllable2,
      contrast,
      kind: toneOf(syllable2) === toneOf(meant) ? 'accent' : 'tone',
    };
  });
}
function otherTones(meant, fit) {
  const others = FULL_TONES.map(tone => withTone(meant, tone));
  if (toneOf(meant) !== NEUTRAL_TONE)
    return others.map(syllable2 => ({ syllable: syllable2, kind: 'tone' }));
  return [
    {
      syllable: best(others, fit) ?? meant,
      kind: 'neutral',
      contrast: 'neutral',
    },
  ];
}
function likeliestStranger(meant, likelihood) {
  const { tone, erhua, final } = parseSyllable(meant);
  const base = best(
    erhua ? BASES.filter(other => other.final === final) : BASES,
    likelihood,
  );
  return {
    syllable: (base && spellSyllable({ ...base, tone, erhua })) ?? meant,
    kind: 'other',
  };
}
function differsOnlyUnderErhua(meant, rival) {
  const [first, second] = [parseSyllable(meant), parseSyllable(rival)];
  return (
    second.erhua &&
    first.initial === second.initial &&
    first.final !== second.final
  );
}
function weighRivals({ accepted, expected }, likelihood) {
  const fit = syllable2 => likelihood(parseSyllable(syllable2));
  const meant = best(accepted, fit) ?? expected;
  const rivals = [
    ...twins(meant),
    ...otherTones(meant, fit),
    likeliestStranger(meant, likelihood),
  ]
    .filter(
      ({ syllable: syllable2 }, index, all) =>
        all.findIndex(other => other.syllable === syllable2) === index &&
        !accepted.includes(syllable2) &&
        !differsOnlyUnderErhua(meant, syllable2),
    )
    .map(rival => ({ ...rival, gain: fit(rival.syllable) - fit(meant) }));
  return { meant, rivals };
}

// ../core/pinyin/align.ts
var isHanzi = character =>
  /^[〇\u3400-\u9fff\u{20000}-\u{323af}]$/u.test(character);
function alignText(text, syllables) {
  let next = 0;
  let afterErhua = false;
  return Array.from(text, character => {
    const syllable2 = syllables[next];
    const silent =
      syllable2 === void 0 ||
      !isHanzi(character) ||
      (afterErhua && character === '\u513F');
    afterErhua = !silent && parseSyllable(syllable2).erhua;
    return { character, syllableIndex: silent ? null : next++ };
  });
}
function syllableCharacters(text, syllables) {
  return alignText(text, syllables)
    .filter(({ syllableIndex }) => syllableIndex !== null)
    .map(({ character }) => character);
}

// scorer/script.ts
function withOptionalSandhi(readings, next = []) {
  const isThird = syllable2 => toneOf(syllable2) === 3;
  if (!next.some(isThird)) return readings;
  return [
    ...readings,
    ...readings.filter(isThird).map(syllable2 => withTone(syllable2, 2)),
  ];
}
function scriptOf(section, items) {
  return items
    .flatMap(({ text, spoken, alternatives }) => {
      const characters = syllableCharacters(text, spoken);
      const versions = [spoken, ...alternatives].filter(
        ({ length }) => length === spoken.length,
      );
      const readingsAt = position =>
        versions.flatMap(version => version[position] ?? []);
      return spoken.map((expected, position) => {
        const readings = readingsAt(position);
        const accepted =
          section === 3
            ? withOptionalSandhi(readings, readingsAt(position + 1))
            : readings;
        return {
          syllable: characters[position] ?? expected,
          expected,
          accepted: [...new Set(accepted)],
          startsItem: position === 0,
        };
      });
    })
    .map((place, index) => ({ section, index, ...place }));
}

// scorer/follow.ts
var UNLIKE = 0.55;
var OFF_TEXT = { run: 8, misfit: 0.42 };
var MAX_CHAINS = 6;
function chainsOf({ accepted }, { inventory }) {
  const chains = accepted
    .map(parseSyllable)
    .flatMap(parts => [parts, { ...parts, erhua: false }])
    .map(parts => inventory.statesOf(parts));
  return [
    ...new Map(chains.map(chain => [chain.join(), chain])).values(),
  ].slice(0, MAX_CHAINS);
}
function onText(utterances) {
  const strain = utterances.map(({ place, misfit }, index) => {
    const previous = utterances[index - 1];
    const due = previous ? previous.place + Number(!previous.isAdded) : 0;
    return misfit + (place === due ? 0 : UNLIKE);
  });
  const run = Math.min(OFF_TEXT.run, utterances.length);
  const fitsFrom = first => {
    const start = Math.max(0, Math.min(first, utterances.length - run));
    return mean(strain.slice(start, start + run)) < OFF_TEXT.misfit;
  };
  return utterances.filter(
    (_, index) => fitsFrom(index) || fitsFrom(index - run + 1),
  );
}
function lastTries(utterances) {
  const tries = /* @__PURE__ */ new Map();
  const counts = { addedSyllables: 0, timesBack: 0 };
  let lastPlace = -1;
  let asides = 0;
  for (const utterance of utterances) {
    const { place, isAdded, misfit } = utterance;
    if (isAdded || (tries.has(place) && misfit > UNLIKE)) {
      asides++;
      continue;
    }
    if (tries.size > 0) counts.addedSyllables += asides;
    if (place <= lastPlace) counts.timesBack++;
    tries.set(place, utterance);
    [lastPlace, asides] = [place, 0];
  }
  return { ...counts, tries: [...tries.values()] };
}
async function follow(section, items, hearing) {
  const script = scriptOf(section, items);
  const { syllables, misfit, seconds } = hearing;
  const text = script.map(place => chainsOf(place, hearing));
  const syllableSteps = mean(syllables.map(({ start, end }) => end - start));
  const utterances =
    syllables.length > 0 ? align(text, misfit, syllableSteps) : [];
  const { tries, ...counts } = lastTries(onText(utterances));
  const judged = new Map(
    (await hearing.judge(tries)).map(spoken => [spoken.place, spoken]),
  );
  const attempts = script.flatMap(place => {
    const spoken = judged.get(place.index);
    return spoken
      ? {
          place,
          span: hearing.locate(spoken),
          ...weighRivals(place, spoken.likelihood),
        }
      : [];
  });
  return { section, script, attempts, seconds, ...counts };
}

// scorer/misfit.ts
var STAND_IN = Math.exp(-5);
var ONSET_STAGES = 2;
function misfitOf(states, { stages, silence }) {
  const stateCount = states[0]?.length ?? 0;
  const anySound = stages.map((_, stage) => stateCount + stage);
  const steps = states.map(probabilities => {
    const row = new Float32Array(stateCount + stages.length);
    row.set(probabilities);
    stages.forEach((members, stage) => {
      let standIn = 0;
      for (const state of members) standIn += STAND_IN * (row[state] ?? 0);
      for (const state of members) row[state] = (row[state] ?? 0) + standIn;
      row[stateCount + stage] = standIn;
    });
    let likeliest = 0;
    for (const probability of probabilities)
      likeliest = Math.max(likeliest, probability);
    for (let state = 0; state < row.length; state++)
      row[state] =
        Math.log((row[state] ?? 0) / likeliest + STAND_IN ** 2) /
        Math.log(STAND_IN);
    return row;
  });
  return {
    steps,
    silence,
    anySyllable: [anySound, anySound.slice(ONSET_STAGES)],
  };
}

// scorer/model.ts
import { readFile } from 'node:fs/promises';
import path from 'node:path';

// scorer/inventory.ts
var MODEL_FINALS = {
  '-iz': '-i',
  '-izh': '-i',
  ê: 'ei',
  io: 'iou',
};
function byName(entries) {
  const known = new Map(
    entries.map((entry, output) => [entry.name, { ...entry, output }]),
  );
  return name => {
    const entry = known.get(name);
    if (!entry) throw new Error(`The model has no sound "${name}"`);
    return entry;
  };
}
var Inventory = class {
  silence;
  /** The states that can fill each stage of a syllable: two of its onset, then three of its final. */
  stages;
  rhotic;
  initialNamed;
  finalNamed;
  constructor({ silence, rhotic, initials, finals }) {
    const onsets = [
      ...initials.map(({ states }) => states),
      ...finals.map(({ glide }) => glide),
    ];
    const rhymes = finals.map(({ states }) => states);
    const column = (chains, stage) => [
      ...new Set(chains.flatMap(chain => chain[stage] ?? [])),
    ];
    this.silence = silence;
    this.rhotic = rhotic;
    this.stages = [
      column(onsets, 0),
      column(onsets, 1),
      column(rhymes, 0),
      column(rhymes, 1),
      [...column(rhymes, 2), rhotic],
    ];
    this.initialNamed = byName(initials);
    const modelFinal = byName(finals);
    this.finalNamed = final => modelFinal(MODEL_FINALS[final] ?? final);
  }
  statesOf({ initial, final, erhua }) {
    const { glide, states } = this.finalNamed(final);
    const chain = [
      ...(initial ? this.initialNamed(initial).states : glide),
      ...states,
    ];
    return erhua || final === 'er' ? chain.with(-1, this.rhotic) : chain;
  }
  likelihood(verdict, { initial, final, tone, erhua }) {
    return (
      (verdict.initial[this.initialNamed(initial).output] ?? 0) +
      (verdict.final[this.finalNamed(final).output] ?? 0) +
      (verdict.tone[tone - 1] ?? 0) +
      (erhua ? (verdict.rhotic[0] ?? 0) : 0)
    );
  }
};

// scorer/model.ts
var STEPS_PER_SECOND = 50;
var THREADS = 2;
function rowOf({ data, dims: [, width = 0] }, row) {
  return data.subarray(row * width, (row + 1) * width);
}
async function loadModel(folder) {
  const runtime = await import('onnxruntime-web');
  runtime.env.wasm.numThreads = THREADS;
  const read = name => readFile(path.join(folder, name));
  const readJson = async name => JSON.parse(String(await read(name)));
  const open = async name => runtime.InferenceSession.create(await read(name));
  const encoder = await open('encoder.onnx');
  const judge = await open('judge.onnx');
  const inventory = new Inventory(await readJson('sounds.json'));
  const judgeWithin = encoded => async spans => {
    if (spans.length === 0) return [];
    const bounds = spans.flatMap(({ start, end }) => [start, end]);
    const { initial, final, tone, rhotic } = await judge.run({
      encoded,
      spans: new runtime.Tensor('float32', bounds, [spans.length, 2]),
    });
    return spans.map((span, row) => {
      const verdict = {
        initial: rowOf(initial, row),
        final: rowOf(final, row),
        tone: rowOf(tone, row),
        rhotic: rowOf(rhotic, row),
      };
      return {
        ...span,
        likelihood: syllable2 => inventory.likelihood(verdict, syllable2),
      };
    });
  };
  return {
    inventory,
    thresholds: await readJson('thresholds.json'),
    async encode(samples) {
      const { encoded, states } = await encoder.run({
        samples: new runtime.Tensor(samples),
      });
      return {
        states: Array.from({ length: states.dims[0] ?? 0 }, (_, step) =>
          rowOf(states, step),
        ),
        judge: judgeWithin(encoded),
      };
    },
  };
}

// scorer/listen.ts
var STEP_SAMPLES = SAMPLE_RATE / STEPS_PER_SECOND;
var STEP_MS = 1e3 / STEPS_PER_SECOND;
var MARGIN_STEPS = 10;
async function listen(model, files) {
  const parts = [new Float32Array(MARGIN_STEPS * STEP_SAMPLES)];
  const fileStarts = [];
  let steps = MARGIN_STEPS;
  let seconds = 0;
  for (const samples of files) {
    const fileSteps =
      2 * Math.ceil(samples.length / (2 * STEP_SAMPLES)) + MARGIN_STEPS;
    parts.push(
      samples,
      new Float32Array(fileSteps * STEP_SAMPLES - samples.length),
    );
    fileStarts.push(steps);
    steps += fileSteps;
    seconds += samples.length / SAMPLE_RATE;
  }
  const { states, judge } = await model.encode(concatenate(parts));
  const misfit = misfitOf(states, model.inventory);
  return {
    inventory: model.inventory,
    misfit,
    syllables: findSyllables(misfit),
    seconds,
    judge,
    locate({ start, end }) {
      const file = Math.max(
        0,
        fileStarts.findLastIndex(first => first <= (start + end) / 2),
      );
      const toMs = step =>
        Math.max(0, step - (fileStarts[file] ?? 0)) * STEP_MS;
      return { file, startMs: toMs(start), endMs: toMs(end) };
    },
  };
}

// scorer/patterns.ts
var CHANCE_RATE = 0.08;
var HABIT_RATES = [0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9];
var MAX_GAIN = 3;
var PROOF = 4.5;
function slipKey(meant, { syllable: syllable2, contrast }) {
  const sounds = text => Object.values(parseSyllable(text)).join(' ');
  return `${contrast ?? ''} ${sounds(meant) < sounds(syllable2) ? '<' : '>'}`;
}
function evidenceOfHabit(gains) {
  const ratios = gains.map(gain => Math.exp(Math.min(gain, MAX_GAIN)));
  const fit = rate =>
    sum(ratios.map(ratio => Math.log(1 - rate + rate * ratio)));
  return fit(best(HABIT_RATES, fit) ?? CHANCE_RATE) - fit(CHANCE_RATE);
}
function findHabits(readings) {
  const slips = /* @__PURE__ */ new Map();
  for (const { meant, rivals } of readings.flatMap(({ attempts }) => attempts))
    for (const rival of rivals) {
      if (!rival.contrast) continue;
      const key = slipKey(meant, rival);
      const slip = slips.get(key) ?? { contrast: rival.contrast, gains: [] };
      slip.gains.push(rival.gain);
      slips.set(key, slip);
    }
  const habits = /* @__PURE__ */ new Map();
  for (const [key, { contrast, gains }] of slips) {
    const evidence = evidenceOfHabit(gains);
    if (evidence > PROOF) habits.set(key, { contrast, evidence });
  }
  return habits;
}
var weakContrasts = habits =>
  CONTRASTS.filter(contrast =>
    [...habits.values()].some(habit => habit.contrast === contrast),
  );

// scorer/mistakes.ts
function leadOf({ place, meant }, rival, { thresholds, habits }) {
  if (habits.has(slipKey(meant, rival))) return rival.gain;
  return (
    rival.gain -
    thresholds[place.section === 3 ? 'passage' : 'lists'][rival.kind]
  );
}
function faultIn(attempt, standard) {
  const winners = attempt.rivals
    .map(rival => ({ ...rival, lead: leadOf(attempt, rival, standard) }))
    .filter(({ lead }) => lead > 0)
    .sort((first, second) => second.lead - first.lead);
  if (!winners[0]) return void 0;
  const { meant, span } = attempt;
  const heard = winners.map(({ syllable: syllable2 }) => syllable2);
  const sounds =
    heard.find(syllable2 => toneOf(syllable2) === toneOf(meant)) ?? meant;
  const tone =
    heard.map(toneOf).find(other => other !== toneOf(meant)) ?? toneOf(meant);
  return {
    heard: withTone(sounds, tone),
    kind: winners[0].lead > standard.thresholds.clearWin ? 'wrong' : 'flawed',
    span,
  };
}
var SKIPPED = { heard: null, kind: 'wrong', span: null };
function mistakesIn({ script, attempts }, standard) {
  const attemptAt = new Map(
    attempts.map(attempt => [attempt.place.index, attempt]),
  );
  return script.flatMap(({ section, index, syllable: syllable2, expected }) => {
    const attempt = attemptAt.get(index);
    const fault = attempt ? faultIn(attempt, standard) : SKIPPED;
    return fault
      ? { section, index, syllable: syllable2, expected, ...fault }
      : [];
  });
}

// scorer/readingScore.ts
var LADDERS = {
  systematicFlaws: [
    [1, 0.5],
    [4, 1],
  ],
  badPauses: [
    [1, 0.5],
    [4, 1],
    [7, 2],
  ],
  goingBack: [
    [1, 0.5],
    [4, 1],
    [7, 2],
  ],
};
var BAD_PAUSE_MS = 1e3;
var OVERTIME_MARKS = 1;
var CLOCK_SLACK_SECONDS = 2;
var NOT_INITIALS_OR_FINALS = [
  'tone1/4',
  'tone2/3',
  'sandhi',
  'neutral',
  'erhua',
];
function countBadPauses({ attempts }) {
  return attempts.filter(({ place, span }, index) => {
    const previous = attempts[index - 1];
    return (
      !place.startsItem &&
      previous?.place.index === place.index - 1 &&
      previous.span.file === span.file &&
      span.startMs - previous.span.endMs > BAD_PAUSE_MS
    );
  }).length;
}
function passageDeduction(reading, weakContrasts2) {
  const { script, attempts, addedSyllables, timesBack, seconds } = reading;
  const flaws = weakContrasts2.filter(
    contrast => !NOT_INITIALS_OR_FINALS.includes(contrast),
  );
  const ranOutOfTime =
    seconds > SECTIONS[3].limitSec - CLOCK_SLACK_SECONDS &&
    attempts.at(-1)?.place !== script.at(-1);
  return (
    addedSyllables * deductionFor([{ section: 3, kind: 'wrong' }]) +
    marksLost(LADDERS.systematicFlaws, flaws.length) +
    marksLost(LADDERS.badPauses, countBadPauses(reading)) +
    marksLost(LADDERS.goingBack, timesBack) +
    (ranOutOfTime ? OVERTIME_MARKS : 0)
  );
}
function readingScore(reading, mistakes, weakContrasts2) {
  const { section, attempts } = reading;
  if (attempts.length === 0) return 0;
  const own = mistakes.filter(mistake => mistake.section === section);
  const beyondSyllables =
    section === 3 ? passageDeduction(reading, weakContrasts2) : 0;
  return sectionScore(section, deductionFor(own) + beyondSyllables);
}

// scorer/speech.ts
var VARIETY = { run: 16, different: 8 };
var LONG_PAUSE_SECONDS = 3;
var HESITATION_SECONDS = 1.5;
async function variedSyllables({ syllables, judge }) {
  const heard = (await judge(syllables)).map(({ likelihood }) =>
    best(BASES, likelihood),
  );
  return syllables.filter((_, index) => {
    const start = Math.max(
      0,
      Math.min(index - VARIETY.run / 2, heard.length - VARIETY.run),
    );
    return (
      new Set(heard.slice(start, start + VARIETY.run)).size >= VARIETY.different
    );
  });
}
async function measureSpeech(hearing) {
  const spoken = await variedSyllables(hearing);
  const lengths = spoken.map(
    ({ start, end }) => (end - start) / STEPS_PER_SECOND,
  );
  const pauses = spoken.map(
    ({ start }, index) =>
      (start - (spoken[index - 1]?.end ?? start)) / STEPS_PER_SECOND,
  );
  return {
    syllables: spoken.length,
    seconds:
      sum(lengths) + sum(pauses.filter(pause => pause <= LONG_PAUSE_SECONDS)),
    hesitations: pauses.filter(pause => pause > HESITATION_SECONDS).length,
  };
}

// scorer/talkScore.ts
var LADDERS2 = {
  secondsMissing: [
    [16, 1],
    [31, 2],
    [46, 3],
    [61, 4],
    [91, 5],
    [121, 6],
  ],
  hesitations: [
    [4, 0.5],
    [8, 1],
    [14, 2],
    [20, 3],
  ],
  secondsPerSyllable: [
    [0.43, 0.5],
    [0.5, 1],
    [0.6, 2],
    [0.75, 3],
  ],
  errors: [
    [1, 1],
    [3, 2],
    [5, 3],
    [8, 4],
    [10, 5],
    [13, 6],
    [16, 9],
    [21, 10],
    [26, 11],
    [31, 12],
    [46, 13],
    [61, 14],
  ],
  errorsWithAccent: [
    [0, 5],
    [8, 6],
    [10, 7],
    [13, 8],
  ],
};
var TOO_SHORT_SECONDS = 30;
var TALK_SYLLABLES = 500;
var FALSE_ERROR_RATE = 0.01;
var CLEAR_ACCENT_CONTRASTS = 2;
function pronunciationDeduction({ errorRate, weakContrasts: weakContrasts2 }) {
  const errors = Math.round(
    Math.max(0, errorRate - FALSE_ERROR_RATE) * TALK_SYLLABLES,
  );
  return Math.max(
    marksLost(LADDERS2.errors, errors),
    weakContrasts2 >= CLEAR_ACCENT_CONTRASTS
      ? marksLost(LADDERS2.errorsWithAccent, errors)
      : 0,
  );
}
function talkScore({ seconds, syllables, hesitations }, pronunciation) {
  if (seconds <= TOO_SHORT_SECONDS) return 0;
  const fluency = Math.max(
    marksLost(LADDERS2.hesitations, hesitations),
    marksLost(LADDERS2.secondsPerSyllable, seconds / syllables),
  );
  const time = marksLost(
    LADDERS2.secondsMissing,
    SECTIONS[4].limitSec - seconds,
  );
  return sectionScore(
    4,
    time + fluency + pronunciationDeduction(pronunciation),
  );
}

// scorer/exam.ts
function markReadings(readings, thresholds) {
  const habits = findHabits(readings);
  const weak = weakContrasts(habits);
  const mistakes = readings.flatMap(reading =>
    mistakesIn(reading, { thresholds, habits }),
  );
  const misread = mistakes.filter(
    ({ kind, heard }) => kind === 'wrong' && heard !== null,
  );
  const syllablesRead = sum(readings.map(({ attempts }) => attempts.length));
  return {
    scores: readings.map(reading => readingScore(reading, mistakes, weak)),
    mistakes,
    weakContrasts: weak,
    pronunciation: {
      errorRate: syllablesRead > 0 ? misread.length / syllablesRead : 1,
      weakContrasts: weak.length,
    },
  };
}
async function scoreRecordings(model, paper2, recordings) {
  const audio = {};
  for (const section of SECTION_INDEXES)
    audio[section] = await decodeSection(
      section,
      recordings[section - 1] ?? [],
    );
  const texts = [
    [1, paper2.characters],
    [2, paper2.words],
    [3, paper2.passage.clauses],
  ];
  const readings = [];
  let hasSpoken = false;
  for (const [section, items] of texts) {
    const hearing = await listen(model, audio[section] ?? []);
    const reading = await follow(section, items, hearing);
    hasSpoken ||=
      reading.attempts.length > 0 ||
      (await measureSpeech(hearing)).syllables > 0;
    readings.push(reading);
  }
  if (!hasSpoken)
    throw new RecordingError(
      'no-speech',
      'We could not hear you in sections 1 to 3.',
    );
  const { scores, pronunciation, ...findings } = markReadings(
    readings,
    model.thresholds,
  );
  const talk = await measureSpeech(await listen(model, audio[4] ?? []));
  const sections = [...scores, talkScore(talk, pronunciation)];
  return {
    sections,
    total: totalOf(sections),
    ...findings,
    notJudged: ['vocabulary', 'grammar', 'topic', 'intonation'],
  };
}

// scoreExam.ts
var OPTIONS = {
  region: REGION,
  cors: true,
  memory: '2GiB',
  // The scorer fills two cores, so an instance takes one exam at a time.
  cpu: 2,
  concurrency: 1,
  maxInstances: 20,
  // Longer than the app waits, so that its next sending finds the result.
  timeoutSeconds: 180,
};
function lazyScorer(modelFolder) {
  let model;
  return async (paper2, recordings) => {
    model ??= await loadModel(modelFolder);
    return scoreRecordings(model, paper2, recordings).catch(error2 => {
      throw error2 instanceof RecordingError
        ? new Refused(error2.reason, error2.message)
        : error2;
    });
  };
}
function createScoreExam({ verifier, modelFolder }) {
  const app = initializeApp();
  const backend = {
    auth: getAuth(app),
    ledger: new Ledger(getFirestore(app)),
    verifier,
    score: lazyScorer(modelFolder),
    now: Date.now,
  };
  return onRequest(OPTIONS, async (request, response) => {
    const { status, body } = await answer(request, backend);
    response.status(status).set('Cache-Control', 'no-store').send(body);
  });
}

// ../dev/billing/proof.ts
import * as v3 from 'valibot';
var receiptSchema = v3.variant('source', [
  v3.object({ source: v3.literal('card'), id: v3.string() }),
  v3.object({
    source: v3.literal('member'),
    id: v3.string(),
    expiresAt: v3.number(),
  }),
]);
var proofSchema = v3.pipe(v3.string(), v3.parseJson(), receiptSchema);
function readProof(proof) {
  const parsed = v3.safeParse(proofSchema, proof);
  return parsed.success ? parsed.output : null;
}

// ../dev/functions/verifier.ts
var localVerifier = {
  verify: ({ proof }) => Promise.resolve(readProof(proof)),
};

// ../dev/functions/index.ts
var scoreExam = createScoreExam({
  verifier: localVerifier,
  // This file runs bundled, from lib/.
  modelFolder: path2.join(import.meta.dirname, '../../../functions/model'),
});
export { scoreExam };
