import type { IncomingHttpHeaders } from 'node:http';
import * as v from 'valibot';
import { MAX_FILES_PER_SECTION } from 'core/exam/sections';
import {
  REQUEST_FIELD,
  scoreRequestSchema,
  SECTION_FIELDS,
  type ScoreRequest,
} from 'core/exam/wire';
import { parseForm, type Form } from './multipart';
import { checkPaper } from './paperCheck';
import { Refused } from './refusal';

/** The app's recordings of a full exam come to 3.2 MB. */
const MAX_REQUEST_MB = 20;
const MAX_PARTS = 1 + SECTION_FIELDS.length * MAX_FILES_PER_SECTION;

const requestText = v.pipe(v.string(), v.parseJson(), scoreRequestSchema);

interface Upload extends ScoreRequest {
  /** The files of each of the four sections. */
  recordings: Buffer[][];
}

function requestOf({ fields }: Form): ScoreRequest {
  const parsed = v.safeParse(requestText, fields.get(REQUEST_FIELD), {
    abortEarly: true,
  });
  if (parsed.success) return parsed.output;
  const place = v.getDotPath(parsed.issues[0]) ?? REQUEST_FIELD;
  throw new Refused(
    place.startsWith('paper') ? 'bad-paper' : 'bad-request',
    `"${place}" is missing or not valid.`,
  );
}

function filesOf({ files }: Form, field: string): Buffer[] {
  const own = files.filter(file => file.field === field);
  if (own.length === 0 || own.length > MAX_FILES_PER_SECTION)
    throw new Refused(
      'bad-request',
      `"${field}" needs 1 to ${MAX_FILES_PER_SECTION} files.`,
    );
  return own.map(({ bytes }) => bytes);
}

/** Reads a request's body, and refuses it unless it is a whole exam. */
export async function readUpload(
  headers: IncomingHttpHeaders,
  body: Buffer,
): Promise<Upload> {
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
