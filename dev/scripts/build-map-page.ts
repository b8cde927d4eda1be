import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'vite';
import { viteSingleFile } from 'vite-plugin-singlefile';
import { z } from 'zod';
import { MOBILE_DIRECTORY } from '../expo-cli';

/** A phone without Google Play keeps the WebView that it shipped with. */
const WEB_VIEW_TARGETS = ['chrome64', 'safari15'];

const buildResultSchema = z.object({ output: z.tuple([z.object({ source: z.string() })]) });

/** Returns a JSON document whose `html` is the map page, with its script and styles inlined. */
export async function buildMapPage(): Promise<string> {
  const result = await build({
    root: path.join(fileURLToPath(MOBILE_DIRECTORY), 'map-page'),
    configFile: false,
    logLevel: 'warn',
    plugins: [viteSingleFile()],
    build: { write: false, target: WEB_VIEW_TARGETS, modulePreload: false },
  });
  const [page] = buildResultSchema.parse(result).output;
  return `${JSON.stringify({ html: page.source }, null, 2)}\n`;
}
