import { execFile } from 'node:child_process';

/** Runs an operator command with only `variables` set. It resolves for any exit code. */
export function runCli(commandArguments: string[], variables: Record<string, string>) {
  return new Promise<{ exitCode: number; stdout: string; stderr: string }>((resolve) => {
    execFile(
      process.execPath,
      ['--import', 'tsx', 'apps/server/src/cli.ts', ...commandArguments],
      { env: { PATH: process.env.PATH, ...variables } },
      (error, stdout, stderr) => resolve({ exitCode: Number(error?.code ?? 0), stdout, stderr }),
    );
  });
}
