import { startTestServer } from '@homeward/test/server/test-server';
import { sql } from 'kysely';
import { abandonedJobTask } from './abandoned-jobs';

const server = await startTestServer();

it.each([
  [61, null],
  [30, 'worker'],
])('leaves a job that was locked %i s ago locked by %s', async (ageSeconds, expectedOwner) => {
  await sql`select graphile_worker.add_job('example')`.execute(server.database);
  await sql`
    update graphile_worker._private_jobs
    set locked_by = 'worker', locked_at = now() - ${ageSeconds} * interval '1 second'
  `.execute(server.database);

  await abandonedJobTask.run(server.context);

  const { rows } = await sql`select locked_by from graphile_worker.jobs`.execute(server.database);
  expect(rows[0].lockedBy).toBe(expectedOwner);
});
