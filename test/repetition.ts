export function runConcurrently<Result>(
  callCount: number,
  operation: (index: number) => Promise<Result>,
) {
  return Promise.all(Array.from({ length: callCount }, (_, index) => operation(index)));
}

export async function runSequentially<Result>(
  callCount: number,
  operation: (index: number) => Promise<Result>,
) {
  const results: Result[] = [];
  for (let index = 0; index < callCount; index += 1) results.push(await operation(index));
  return results;
}
