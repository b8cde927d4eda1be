import { fileURLToPath } from 'node:url';
import { build as buildWithVite } from 'vite';

export async function buildGateUnit(): Promise<void> {
  await buildWithVite({ root: fileURLToPath(new URL('../apps/gate-unit', import.meta.url)) });
}
