import { shuffled, type Random } from 'core/random';
import { partsOf, type Card } from './draft';

function testsSameSound(
  before: Card | undefined,
  after: Card | undefined,
): boolean {
  const last = before?.syllables[before.syllables.length - 1];
  const first = after?.syllables[0];
  if (last === undefined || first === undefined) return false;
  const ending = partsOf(last);
  const opening = partsOf(first);
  return ending.initial === opening.initial || ending.final === opening.final;
}

/** Puts a section in an order in which no initial or final is tested twice running. */
export function arrange<Kind extends Card>(
  cards: readonly Kind[],
  random: Random,
): Kind[] {
  const row: Kind[] = [];
  const findsNoPlace = (card: Kind): boolean => {
    for (let place = row.length; place >= 0; place--) {
      if (
        testsSameSound(row[place - 1], card) ||
        testsSameSound(card, row[place])
      )
        continue;
      row.splice(place, 0, card);
      return false;
    }
    return true;
  };
  // A card with no place among the first few finds one once the row is long.
  const unplaced = shuffled(cards, random)
    .filter(findsNoPlace)
    .filter(findsNoPlace);
  return row.concat(unplaced);
}
