import { startTestServer } from '@homeward/test/server/test-server';
import { waitUntil } from '@homeward/test/wait-until';
import { jest } from '@jest/globals';
import { startScheduler } from './scheduler';

const server = await startTestServer();

function startInstance(runTask = jest.fn(async () => {})) {
  const scheduler = startScheduler(server.context, [
    { name: 'task', intervalMs: 20, run: runTask },
  ]);
  server.addCleanup(scheduler.stop);
  const waitForRuns = (runCount) => waitUntil(() => runTask.mock.calls.length >= runCount);
  return { scheduler, runTask, waitForRuns };
}

it('runs tasks on one instance only', async () => {
  const leader = startInstance();
  await leader.waitForRuns(1);

  const follower = startInstance();
  await leader.waitForRuns(15);

  expect(follower.runTask).not.toHaveBeenCalled();
});

it('moves tasks to another instance when the leader stops', async () => {
  const leader = startInstance();
  await leader.waitForRuns(1);
  const follower = startInstance();

  await leader.scheduler.stop();

  await expect(follower.waitForRuns(1)).resolves.toBe(true);
});

it('runs a task again after it fails', async () => {
  const instance = startInstance(jest.fn().mockRejectedValue(new Error('Simulated failure')));

  await expect(instance.waitForRuns(2)).resolves.toBe(true);
});
