import type { IncomingHttpHeaders } from 'node:http';
import { pipeline } from 'node:stream/promises';
import busboy from 'busboy';

export interface Form {
  fields: Map<string, string>;
  files: { field: string; bytes: Buffer }[];
}

/** Splits a multipart body in memory: nothing touches the disk. Rejects if it is malformed or has too many parts. */
export async function parseForm(
  headers: IncomingHttpHeaders,
  body: Buffer,
  maxParts: number,
): Promise<Form> {
  const form: Form = { fields: new Map(), files: [] };
  // The parser reports on reaching its limit, not on passing it.
  const parser = busboy({ headers, limits: { parts: maxParts + 1 } });
  parser
    .on('partsLimit', () => parser.destroy(new Error('Too many parts')))
    .on('field', (field, value) => form.fields.set(field, value))
    .on('file', (field, stream) => {
      const chunks: Buffer[] = [];
      stream
        .on('data', (chunk: Buffer) => chunks.push(chunk))
        .on('end', () =>
          form.files.push({ field, bytes: Buffer.concat(chunks) }),
        )
        .on('error', error => parser.destroy(error));
    });
  await pipeline([body], parser);
  return form;
}
