import { loadBank } from 'core/bank/load';
import { characterFor, trapFor } from 'core/bank/traps';

const bank = loadBank();
const card = text =>
  [...bank.items.mono, ...bank.items.multi].find(item => item.text === text);

test('the trap of 脑 is 老', () => {
  expect(trapFor(card('脑'), [])).toEqual({
    contrast: 'n/l',
    right: { text: '脑', spoken: ['nao3'] },
    twin: 'lao3',
  });
  expect(characterFor(bank, 'lao3')).toBe('老');
});

test('her own weak contrast comes before the usual one', () => {
  expect(trapFor(card('生'), []).twin).toBe('seng1');
  expect(trapFor(card('生'), ['n/l', 'en/eng']).twin).toBe('shen1');
});

test('a neutral tone is heard in its word, with no twin', () => {
  expect(trapFor(card('朋友'), [])).toEqual({
    contrast: 'neutral',
    right: { text: '朋友', spoken: ['peng2', 'you5'] },
    twin: undefined,
  });
});

test('another reading of the same character is never its trap', () => {
  const clashes = bank.items.mono.filter(item =>
    item.readings.includes(trapFor(item, [])?.twin),
  );
  expect(clashes).toEqual([]);
  expect(trapFor(card('要'), []).contrast).toBe('tone1/4');
});
