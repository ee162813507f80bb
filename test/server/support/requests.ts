import { randomUUID } from 'node:crypto';
import type { Paper } from 'core/exam/types';
import {
  REQUEST_FIELD,
  SECTION_FIELDS,
  type Payment,
  type ScoreRequest,
} from 'core/exam/wire';
import { writeProof } from 'dev/billing/proof';

export const newCard = (id: string = randomUUID()): Payment => ({
  source: 'card',
  proof: writeProof({ source: 'card', id }),
});

export const newMembership = (expiresAt: number): Payment => ({
  source: 'member',
  proof: writeProof({ source: 'member', id: randomUUID(), expiresAt }),
});

export const newExam = (paper: Paper, payment = newCard()): ScoreRequest => ({
  examId: randomUUID(),
  paper,
  payment,
});

export function formOf(request: unknown, recordings: Uint8Array[][]): FormData {
  const form = new FormData();
  form.append(REQUEST_FIELD, JSON.stringify(request));
  recordings.forEach((files, section) => {
    for (const bytes of files)
      form.append(SECTION_FIELDS[section]!, new Blob([bytes]), 'audio');
  });
  return form;
}

/** A form as the function receives it. */
export async function encode(form: FormData) {
  const encoded = new Response(form);
  return {
    headers: { 'content-type': encoded.headers.get('content-type')! },
    rawBody: Buffer.from(await encoded.arrayBuffer()),
  };
}
