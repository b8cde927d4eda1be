export interface AppConfig {
  /** The server's origin, such as `https://homeward.example`. */
  apiUrl: string;
}

export function loadConfig(): AppConfig {
  const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof apiUrl !== 'string' || !/^https?:\/\//.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be the server's URL, received ${String(apiUrl)}`);
  }
  return { apiUrl: new URL(apiUrl).origin };
}
