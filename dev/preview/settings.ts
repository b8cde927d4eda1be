import { parseJson } from '@homeward/contracts/common';
import { z } from 'zod';

const STORAGE_KEY = 'previewSettings';

/** The simulated phone. The control panel and the end-to-end tests set it. */
const settingsSchema = z.object({
  apiUrl: z.string().default('http://127.0.0.1:3000'),
  /** `insideFence` and `outsideFence` are 20 m from the first demo compound's fence. */
  location: z.enum(['garden', 'insideFence', 'outsideFence', 'noSignal']).default('garden'),
  /** How the simulated user answers each permission prompt. */
  permissionAnswer: z.enum(['granted', 'denied']).default('granted'),
  permissionStatuses: z
    .record(z.string(), z.enum(['granted', 'undetermined', 'denied']))
    .default({}),
});
type Settings = z.infer<typeof settingsSchema>;

export function readSettings(): Settings {
  return (
    parseJson(settingsSchema, localStorage.getItem(STORAGE_KEY) ?? '') ?? settingsSchema.parse({})
  );
}

export function updateSettings(changes: Record<string, unknown>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readSettings(), ...changes }));
}

export function acceptSettingsFromParent(): void {
  const messageSchema = z.object({ previewSettings: z.record(z.string(), z.unknown()) });
  window.addEventListener('message', (event) => {
    const { data: message } = messageSchema.safeParse(event.data);
    if (message && new URL(event.origin).hostname === location.hostname)
      updateSettings(message.previewSettings);
  });
}
