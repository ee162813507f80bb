import fc from 'fast-check';
import {
  advance,
  afterRelaunch,
  enterRoom,
  filesIn,
  holdLeftMs,
  timeLeftMs,
} from 'core/exam/room';
import type { Instant, Room, RoomEvent } from 'core/exam/roomTypes';
import {
  MAX_FILES_PER_SECTION,
  SECTION_INDEXES,
  SECTIONS,
} from 'core/exam/sections';
import { judgeSound } from 'core/exam/soundCheck';

const HOUR = 3_600_000;
const CALL: RoomEvent = { type: 'pause', cause: 'away' };

/** A room with its two clocks and a recorder that answers at once. */
class Sitting {
  now: Instant = { wall: 1_800_000_000_000, monotonic: 500 };
  room: Room = enterRoom(this.now);
  private fileCount = 0;

  get leftSec() {
    return timeLeftMs(this.room, this.now) / 1000;
  }

  get place() {
    return `${this.room.section} ${this.room.phase.name}`;
  }

  /** Leaves the recorder to be answered for by the test. */
  tellOnly(event: RoomEvent) {
    this.room = advance(this.room, event, this.now);
    return this;
  }

  tell(event: RoomEvent) {
    const { name } = this.tellOnly(event).room.phase;
    if (name === 'opening')
      this.tellOnly({
        type: 'recorderOpened',
        file: `take${++this.fileCount}`,
      });
    if (name === 'closing') this.tellOnly({ type: 'recorderClosed' });
    return this;
  }

  moveClocks(wallMs: number, monotonicMs = wallMs) {
    this.now = {
      wall: this.now.wall + wallMs,
      monotonic: this.now.monotonic + monotonicMs,
    };
    return this;
  }

  wait = (seconds: number) =>
    this.moveClocks(seconds * 1000).tell({ type: 'tick' });

  relaunch() {
    this.now = { ...this.now, monotonic: 0 };
    this.room = afterRelaunch(
      JSON.parse(JSON.stringify(this.room)),
      this.now.wall,
    );
    return this;
  }
}

function preparingSection(section: number) {
  const sitting = new Sitting();
  while (sitting.room.section < section)
    sitting.wait(10).wait(20).tell({ type: 'next' });
  return sitting;
}

const calledInSection3 = () =>
  preparingSection(3).wait(10).wait(100).tell(CALL);

describe('a section', () => {
  test.each([
    [1, 210, '2 preparing'],
    [2, 150, '3 preparing'],
    [3, 240, '4 preparing'],
    [4, 180, '4 finished'],
  ])('%d has 10 s to prepare and stops at %d s', (section, limitSec, after) => {
    const sitting = preparingSection(section);
    expect(sitting.wait(9.5).place).toBe(`${section} preparing`);
    expect(sitting.wait(0.5).wait(limitSec - 0.5).place).toBe(
      `${section} recording`,
    );
    expect(sitting.wait(0.5).place).toBe(after);
  });

  test('counts down only once the recorder takes sound', () => {
    const sitting = new Sitting().moveClocks(10_000).tellOnly({ type: 'tick' });
    expect(
      sitting.moveClocks(2_000).tellOnly({ type: 'recorderOpened', file: 'a' })
        .leftSec,
    ).toBe(210);
  });

  test.each([-HOUR, HOUR])(
    'keeps its countdown when the clock moves by %d ms',
    shift => {
      expect(
        preparingSection(2).wait(10).wait(50).moveClocks(shift, 0).wait(0)
          .leftSec,
      ).toBe(100);
    },
  );

  test('is not skipped by a double tap, nor ended in its first second', () => {
    const sitting = preparingSection(2).tell({ type: 'next' });
    expect(sitting.wait(10).wait(0.5).tell({ type: 'next' }).place).toBe(
      '2 recording',
    );
  });

  test('is the same object after a tick that changes nothing', () => {
    const sitting = new Sitting().wait(10);
    const { room } = sitting;
    expect(sitting.wait(1).room).toBe(room);
  });

  test('4 takes the first topic unless the other is chosen while preparing', () => {
    const second: RoomEvent = { type: 'chooseTopic', topic: 1 };
    expect(preparingSection(4).tell(second).room.topic).toBe(1);
    const speaking = preparingSection(4).wait(10).wait(5);
    expect(
      speaking.tell(second).tell(CALL).tell({ type: 'resume' }).tell(second)
        .room.topic,
    ).toBe(0);
  });
});

describe('a pause', () => {
  test.each([40, 300])(
    'of %d s, 100 s into section 3, keeps the recording and leaves 140 s',
    seconds => {
      const sitting = calledInSection3()
        .wait(seconds)
        .tell({ type: 'resume' })
        .wait(3);
      expect([sitting.place, sitting.leftSec]).toEqual(['3 recording', 140]);
      expect(filesIn(sitting.room)).toEqual([
        'take1',
        'take2',
        'take3',
        'take4',
      ]);
    },
  );

  test.each([
    ['awake', 301_000, 301_000],
    ['asleep', 301_000, 2_000],
    ['under a clock set back', -HOUR, 301_000],
  ])(
    'of 301 s, %s, restarts the section and keeps the earlier ones',
    (_, wallMs, monotonicMs) => {
      const sitting = calledInSection3()
        .moveClocks(wallMs, monotonicMs)
        .tell({ type: 'resume' });
      expect([sitting.wait(9).place, sitting.leftSec]).toEqual([
        '3 preparing',
        240,
      ]);
      expect(filesIn(sitting.room)).toEqual(['take1', 'take2']);
    },
  );

  test('is timed across a relaunch by the wall clock', () => {
    const { room, now } = calledInSection3().wait(60).relaunch().wait(30);
    expect(holdLeftMs(room, now)).toBe(210_000);
  });

  test('in the last second ends the section', () => {
    expect(new Sitting().wait(10).wait(209.5).tell(CALL).place).toBe(
      '2 paused',
    );
  });

  test('while the recorder starts closes it again and drops the empty file', () => {
    const sitting = new Sitting()
      .moveClocks(10_000)
      .tellOnly({ type: 'tick' })
      .tellOnly(CALL);
    expect(sitting.tellOnly({ type: 'recorderOpened', file: 'a' }).place).toBe(
      '1 closing',
    );
    expect(sitting.tellOnly({ type: 'recorderClosed' }).place).toBe('1 paused');
    expect(filesIn(sitting.room)).toEqual([]);
  });

  test('ends the section once it has as many files as the server takes', () => {
    const sitting = new Sitting();
    while (sitting.room.section === 1)
      sitting.tell({ type: 'resume' }).wait(10).wait(1).tell(CALL);
    expect(sitting.room.takes).toHaveLength(MAX_FILES_PER_SECTION);
  });
});

test.each([
  ['the app is killed', (sitting: Sitting) => sitting.relaunch()],
  [
    'the recorder cannot close it',
    (sitting: Sitting) =>
      sitting.tellOnly({ type: 'next' }).tellOnly({ type: 'recorderFailed' }),
  ],
])(
  'a recording is lost when %s, and only its section restarts',
  (_, cutOff) => {
    const sitting = cutOff(
      calledInSection3().tell({ type: 'resume' }).wait(3).wait(20),
    );
    expect(sitting.room.phase).toMatchObject({
      name: 'paused',
      pause: { cause: 'recordingLost' },
    });
    expect([sitting.leftSec, filesIn(sitting.room)]).toEqual([
      240,
      ['take1', 'take2'],
    ]);
  },
);

test.each([
  ['the app is killed', (sitting: Sitting) => sitting.relaunch()],
  [
    'the recorder cannot close it',
    (sitting: Sitting) => sitting.tellOnly({ type: 'recorderFailed' }),
  ],
])(
  'a recording paused in its first second costs no earlier one when %s',
  (_, cutOff) => {
    const sitting = cutOff(
      calledInSection3()
        .tell({ type: 'resume' })
        .wait(3)
        .wait(0.2)
        .tellOnly(CALL),
    );
    expect([sitting.place, sitting.leftSec]).toEqual(['3 paused', 140]);
    expect(filesIn(sitting.room)).toEqual(['take1', 'take2', 'take3']);
  },
);

test('whatever happens, no finished section changes and none passes its limit', () => {
  const events: RoomEvent[] = [
    ...(
      [
        'tick',
        'tick',
        'next',
        'resume',
        'recorderClosed',
        'recorderClosed',
        'recorderFailed',
      ] as const
    ).map(type => ({ type })),
    { type: 'recorderOpened', file: 'a' },
    { type: 'recorderOpened', file: 'b' },
    CALL,
  ];
  const step = fc.record({
    event: fc.oneof(
      { arbitrary: fc.constantFrom(...events), weight: 40 },
      fc.constant(null),
    ),
    ms: fc.constantFrom(0, 400, 10_000, 149_500, 400_000),
    shift: fc.constantFrom(0, 0, -HOUR, HOUR),
  });
  let finishedCount = 0;
  const property = fc.property(
    fc.array(step, { minLength: 600, maxLength: 700 }),
    steps => {
      const sitting = new Sitting();
      const takesBefore = (section: number) =>
        JSON.stringify(
          sitting.room.takes.filter(take => take.section < section),
        );
      for (const { event, ms, shift } of steps) {
        const { section } = sitting.room;
        const finished = takesBefore(section);
        sitting.moveClocks(ms + shift, ms);
        if (event) sitting.tellOnly(event);
        else sitting.relaunch();
        if (takesBefore(section) !== finished || sitting.room.section < section)
          return false;
        if (sitting.room.phase.name === 'finished') break;
      }
      if (sitting.room.phase.name !== 'finished') return true;
      finishedCount++;
      return SECTION_INDEXES.every(index => {
        const ms = sitting.room.takes.reduce(
          (sum, take) => sum + (take.section === index ? take.ms : 0),
          0,
        );
        return ms >= 1000 && ms <= SECTIONS[index].limitSec * 1000;
      });
    },
  );
  fc.assert(property, { seed: 7, numRuns: 40 });
  expect(finishedCount).toBeGreaterThan(10);
});

test.each([
  [
    'a pause, then speech',
    [
      [0.05, 30],
      [0.6, 15],
    ],
    'good',
  ],
  [
    'a cough so far',
    [
      [0.05, 30],
      [0.6, 3],
    ],
    null,
  ],
  ['ten seconds of murmur', [[0.25, 100]], 'quiet'],
  [
    'shouting',
    [
      [0.7, 5],
      [1, 10],
    ],
    'loud',
  ],
])('the microphone check judges %s', (_, runs, verdict) => {
  expect(
    judgeSound(runs.flatMap(([level, count]) => Array(count).fill(level))),
  ).toBe(verdict);
});
