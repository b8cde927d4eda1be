import { fileURLToPath } from 'node:url';
import { build as buildWithVite } from 'vite';

const PRODUCTION_ENTRY_DIRECTORY = new URL('../apps/gate-unit/', import.meta.url);

/** Writes the page to `dist` in `entryDirectory`. */
export async function buildGateUnit(entryDirectory = PRODUCTION_ENTRY_DIRECTORY): Promise<void> {
  await buildWithVite({
    root: fileURLToPath(entryDirectory),
    configFile: fileURLToPath(new URL('vite.config.ts', PRODUCTION_ENTRY_DIRECTORY)),
  });
}
