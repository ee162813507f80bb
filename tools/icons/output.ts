import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { projectPath } from 'tools/shared/paths';
import { svgOf } from './mark';

/** File contents by their paths. */
export type Files = Record<string, string | Sharp>;

export const picture = (drawing: string, pixels: number): Sharp =>
  sharp(Buffer.from(svgOf(drawing, pixels))).png({ compressionLevel: 9 });

export async function writeFiles(folder: string, files: Files): Promise<void> {
  for (const [name, content] of Object.entries(files)) {
    const file = projectPath(folder, name);
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, content);
  }
}
