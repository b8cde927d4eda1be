import which from 'which';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const MEDIA_ARGUMENTS = [
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  '--allow-loopback-in-peer-connection',
  '--disable-features=WebRtcHideLocalIpsWithMdns',
];

/** The system's Chromium with a fake camera, and with WebRTC on loopback. */
export function getChromiumOptions(...extraArguments: string[]): {
  executablePath: string;
  args: string[];
} {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error(
      `None of ${CHROMIUM_NAMES.join(', ')} is on PATH. Install one, or set CHROMIUM_PATH.`,
    );
  return { executablePath, args: [...MEDIA_ARGUMENTS, ...extraArguments] };
}
