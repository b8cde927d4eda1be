// The gate unit with a synthetic camera, already paired. The control panel serves it.
import { createBrowserDependencies } from '@homeward/gate-unit/src/adapters/browser-dependencies';
import { KEY_STORAGE_NAME } from '@homeward/gate-unit/src/api';
import { startGateUnit } from '@homeward/gate-unit/src/start-gate-unit';
import { z } from 'zod';
import { VISITOR_SVG } from '../pictures/visitor';
import { openSilentMicrophone, openSyntheticCamera } from '../preview/synthetic-media';

const pairingSchema = z.object({ apiUrl: z.string(), gateUnitKey: z.string() });

const { apiUrl, gateUnitKey } = pairingSchema.parse(await (await fetch('/api/gate-unit')).json());
sessionStorage.setItem(KEY_STORAGE_NAME, gateUnitKey);

startGateUnit({
  ...createBrowserDependencies(),
  apiUrl,
  storage: sessionStorage,
  openCamera: () => openSyntheticCamera(VISITOR_SVG),
  openMicrophone: openSilentMicrophone,
});
