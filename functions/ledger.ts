import { hash } from 'node:crypto';
import {
  FieldValue,
  Timestamp,
  type DocumentReference,
  type Firestore,
} from 'firebase-admin/firestore';
import { DAY_MS } from 'core/calendar/day';
import type { ExamResult } from 'core/exam/types';
import { resultsPath, type ScoreReply } from 'core/exam/wire';
import { afterPaying } from './allowance';
import { Refused } from './refusal';
import type { VerifiedPurchase } from './verifier';

const RESULT_LIFE_MS = 30 * DAY_MS;

/** Who sends which exam, and when. */
interface Sending {
  uid: string;
  examId: string;
  now: number;
}

interface Claim extends Sending {
  purchase: VerifiedPurchase;
}

interface ChargeDocument {
  uid: string;
  purchaseKey: string;
}

interface PurchaseDocument {
  paidAt: number[];
}

interface ResultDocument {
  reply: ScoreReply;
  expiresAt: Timestamp;
}

type Standing =
  | { state: 'scored'; reply: ScoreReply }
  | { state: 'payable'; paidAt: number[] };

/** The database, or a transaction on it. */
type Reader = Pick<Firestore, 'getAll'>;

/** A store's id may hold characters that a document's cannot. */
const keyOf = ({ source, id }: VerifiedPurchase): string =>
  hash('sha256', `${source}:${id}`);

/** The record of what paid for each exam. Nothing else writes to Firestore. */
export class Ledger {
  constructor(private readonly database: Firestore) {}

  /** Firestore deletes an expired result some time later, so the date is checked here too. */
  async storedReply(
    sending: Sending,
    reader: Reader = this.database,
  ): Promise<ScoreReply | null> {
    const [snapshot] = await reader.getAll(this.resultOf(sending));
    const stored = snapshot?.data() as ResultDocument | undefined;
    return stored && sending.now < stored.expiresAt.toMillis()
      ? stored.reply
      : null;
  }

  /** Refuses a claim that is neither scored already nor able to pay. Writes nothing. */
  async standing(
    claim: Claim,
    reader: Reader = this.database,
  ): Promise<Standing> {
    // One read for both, or a card that this same exam has just spent would look spent by another.
    const snapshots = await reader.getAll(
      this.chargeOf(claim),
      this.purchaseOf(claim),
    );
    const [charge, purchase] = snapshots.map(snapshot => snapshot.data()) as [
      ChargeDocument?,
      PurchaseDocument?,
    ];
    if (!charge) {
      const paidAt = afterPaying(
        claim.purchase,
        purchase?.paidAt ?? [],
        claim.now,
      );
      return { state: 'payable', paidAt };
    }
    // An anonymous user can be replaced between two sendings, so the purchase also shows whose exam it is.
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
  settle(claim: Claim, result: ExamResult): Promise<ScoreReply> {
    const { uid, purchase, now } = claim;
    return this.database.runTransaction(async transaction => {
      const standing = await this.standing(claim, transaction);
      if (standing.state === 'scored') return standing.reply;
      const paidWith = { source: purchase.source, purchaseId: purchase.id };
      const stored: ResultDocument = {
        reply: { result, paidWith },
        expiresAt: Timestamp.fromMillis(now + RESULT_LIFE_MS),
      };
      const charge: ChargeDocument = { uid, purchaseKey: keyOf(purchase) };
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

  private chargeOf({ examId }: Sending): DocumentReference {
    return this.database.doc(`charges/${examId}`);
  }

  private purchaseOf({ purchase }: Claim): DocumentReference {
    return this.database.doc(`purchases/${keyOf(purchase)}`);
  }

  private resultOf({ uid, examId }: Sending): DocumentReference {
    return this.database.doc(`${resultsPath(uid)}/${examId}`);
  }
}
