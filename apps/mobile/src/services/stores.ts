import { languageSchema, parseJson } from '@homeward/contracts/common';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStorage } from '../ports/key-value-storage';

// Every field has a default, so state that an earlier version stored stays readable.

export const credentialsSchema = z.object({
  sessionToken: z.string().nullable().default(null),
  /** The HMAC key of each binding's QR code, by binding ID. */
  qrKeys: z.record(z.string(), z.string()).default({}),
  /** The server's time minus the phone's. */
  clockOffsetMs: z.number().default(0),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const preferencesSchema = z.object({
  /** Null follows the phone's language. */
  language: languageSchema.nullable().default(null),
  isLargeText: z.boolean().default(false),
  selectedBindingId: z.string().nullable().default(null),
  /** The door that a guard's scans open. */
  scanDoorId: z.string().nullable().default(null),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export async function loadPersistedStore<State>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<State>,
): Promise<StoreApi<State>> {
  // Android's keystore can lose its key. The app then starts signed out instead of failing.
  const json = await storage.getItem(key).catch(() => null);
  const store = createStore(() => parseJson(schema, json ?? '') ?? schema.parse({}));
  store.subscribe((state) => void storage.setItem(key, JSON.stringify(state)));
  return store;
}
