import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import closeWithGrace from 'close-with-grace';
import { startControlPanel } from './control-panel/server';
import { ensureDevelopmentDatabase } from './database';
import { MOBILE_DIRECTORY, PREVIEW_DIRECTORY, runExpo } from './expo-cli';
import { buildGateUnit } from './gate-unit-build';
import { DEMO_ACCOUNTS } from './seed/demo-accounts';
import { LOOPBACK_HOST } from './simulators/listen';
import { startDevelopmentStack } from './stack';

const PORTS = { api: 3000, controlPanel: 3001, metro: 8081, preview: 8082 };

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (!lanAddress) throw new Error('--lan needs a network interface with an IPv4 address');
  return lanAddress.address;
}

const { values: options } = parseArgs({
  options: { lan: { type: 'boolean' }, reset: { type: 'boolean' } },
});
const phoneHost = options.lan ? getLanAddress() : LOOPBACK_HOST;
const apiUrl = `http://${phoneHost}:${PORTS.api}`;

const stack = await startDevelopmentStack({
  DATABASE_URL: await ensureDevelopmentDatabase({ shouldReset: options.reset ?? false }),
  HOST: options.lan ? '0.0.0.0' : LOOPBACK_HOST,
  PORT: String(PORTS.api),
  PUBLIC_URL: apiUrl,
});
await buildGateUnit();
const controlPanel = await startControlPanel(stack, PORTS.controlPanel);

const metroEnvironment = {
  // Vite has set it to production.
  NODE_ENV: 'development',
  NODE_OPTIONS: [
    // Metro listens on the first address of `localhost`.
    '--dns-result-order=ipv4first',
    // Expo's development server calls Promise.withResolvers, which Node 20 lacks.
    '--require=core-js/actual/promise/with-resolvers',
  ].join(' '),
};
const bundlers = [
  runExpo(
    ['start', '--dev-client', '--port', String(PORTS.metro), options.lan ? '--lan' : '--localhost'],
    {
      cwd: MOBILE_DIRECTORY,
      env: { ...metroEnvironment, EXPO_PUBLIC_API_URL: apiUrl },
    },
  ),
  runExpo(['start', '--web', '--port', String(PORTS.preview), '--localhost'], {
    cwd: PREVIEW_DIRECTORY,
    env: metroEnvironment,
  }),
];
for (const bundler of bundlers) {
  bundler.stdout.pipe(process.stdout);
  bundler.stderr.pipe(process.stderr);
}
const bundlerExits = Promise.allSettled(bundlers);

closeWithGrace(async ({ err }) => {
  if (err) console.error(err);
  for (const bundler of bundlers) bundler.kill();
  await Promise.all([bundlerExits, controlPanel.close(), stack.stop()]);
});

const accountLines = Object.values(DEMO_ACCOUNTS).map(
  ({ phoneNumber, description }) => `  ${phoneNumber}  ${description}`,
);
console.log(`
Control panel  http://${LOOPBACK_HOST}:${PORTS.controlPanel}  (start here)
Preview        http://${LOOPBACK_HOST}:${PORTS.preview}
API            ${apiUrl}
Metro          http://${phoneHost}:${PORTS.metro}

Demo accounts. Their sign-in codes arrive in the control panel's inbox.
${accountLines.join('\n')}
`);
