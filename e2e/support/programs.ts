import { connect } from 'node:net';
import { test } from '@playwright/test';
import { execa } from 'execa';

import which from 'which';
import { waitUntil } from '../../test/wait-until';

const STARTUP_TIMEOUT_MS = 60_000;

export function skipWithoutPrograms(...programNames: string[]) {
  const missingNames = programNames.filter((name) => !which.sync(name, { nothrow: true }));
  if (missingNames.length > 0) console.warn(`Skipped: ${missingNames.join(', ')} is not on PATH`);
  test.skip(missingNames.length > 0);
}

function isListening(port: number) {
  return new Promise((resolve) => {
    const socket = connect(port, '127.0.0.1', () => resolve(Boolean(socket.end())));
    socket.on('error', () => resolve(false));
  });
}

/** Starts a program, waits until it listens on `port`, and returns the function that stops it. */
export async function startProgram(
  programName: string,
  args: string[],
  { port, env }: { port?: number; env?: object } = {},
) {
  const program = execa(programName, args, {
    env,
    reject: false,
    all: true,
    stdin: 'ignore',
    forceKillAfterDelay: 1_000,
  });
  if (port) {
    await waitUntil(
      async () => program.exitCode !== null || (await isListening(port)),
      STARTUP_TIMEOUT_MS,
    );
    if (program.exitCode !== null) throw new Error(`${programName} exited: ${(await program).all}`);
  }
  return async () => {
    program.kill();
    await program;
  };
}
