import { existsSync } from 'node:fs';
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const SCREENSHOT_DIRECTORY = fileURLToPath(
  new URL('../../artifacts/screenshots', import.meta.url),
);

/** Writes a page that shows the variants of each screenshot side by side. */
export async function writeScreenshotIndex() {
  if (!existsSync(SCREENSHOT_DIRECTORY)) return;
  const fileNames = (await readdir(SCREENSHOT_DIRECTORY)).filter((name) => name.endsWith('.png'));
  const figures = fileNames
    .sort()
    .map(
      (name) =>
        `<figure><img loading="lazy" src="${name}" alt=""><figcaption>${name}</figcaption></figure>`,
    );

  await writeFile(
    path.join(SCREENSHOT_DIRECTORY, 'index.html'),
    `<!doctype html><meta charset="utf-8"><title>Screenshots</title>
<style>
  body { display: flex; flex-wrap: wrap; gap: 16px; background: #dee5e1; font: 12px system-ui; }
  figure { width: 260px; margin: 0; }
  img { width: 100%; border-radius: 20px; }
</style>
${figures.join('\n')}`,
  );
}
