/** Calls `operation` with a signal that aborts after `timeoutMs`, or when `parentSignal` does. */
export async function runWithTimeout<Result>(
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<Result>,
  parentSignal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  parentSignal?.addEventListener('abort', () => controller.abort());
  try {
    return await operation(controller.signal);
  } finally {
    clearTimeout(timer);
  }
}
