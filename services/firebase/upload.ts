import * as v from 'valibot';
import {
  refusalReplySchema,
  REQUEST_FIELD,
  scoreReplySchema,
  SECTION_FIELDS,
} from 'core/exam/wire';
import type { Recorder } from 'services/recorder';
import type { ScoringOutcome, Submission } from 'services/scoring';

/** Rejects if a recording cannot be read. */
export async function buildForm(
  { recordings, ...request }: Submission,
  recorder: Pick<Recorder, 'attach'>,
): Promise<FormData> {
  const form = new FormData();
  form.append(REQUEST_FIELD, JSON.stringify(request));
  for (const [section, field] of SECTION_FIELDS.entries()) {
    for (const fileName of recordings[section] ?? []) {
      await recorder.attach(form, field, fileName);
    }
  }
  return form;
}

/** A gateway or a Wi-Fi login page may answer in the server's place, with any status and body. */
export async function readOutcome(response: Response): Promise<ScoringOutcome> {
  const body: unknown = await response.json().catch(() => null);
  const reply = v.safeParse(scoreReplySchema, body);
  if (reply.success) return { status: 'scored', ...reply.output };
  const reason = v.is(refusalReplySchema, body) ? body.refusal : 'server-error';
  return { status: 'failed', reason };
}
