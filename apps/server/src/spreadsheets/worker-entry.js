// A worker thread does not inherit its parent's TypeScript loader, so this file is JavaScript.
import { register } from 'tsx/esm/api';

register();

export default async function runTask({ taskName, input }) {
  const tasks = await import('./tasks.ts');
  return tasks[taskName](input);
}
