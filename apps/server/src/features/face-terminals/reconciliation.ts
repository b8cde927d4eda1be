// Every step can be repeated, so a run that is interrupted leaves its work to the next one.
import { subMinutes } from 'date-fns';
import type { Context } from '../../context';
import type { TerminalSetup } from '../../ports/face-terminal';
import { publishDataChanged } from '../../realtime/realtime-bus';
import { readPhoto } from '../photos/service';
import {
  countFaces,
  deleteSentFaces,
  listMissingFaces,
  listSentFaces,
  listSurplusUserNumbers,
  type MissingFace,
  type SyncScope,
  upsertSentFace,
} from './face-repository';
import { getAuditState, updateTerminal } from './repository';
import { getEventPath, type Terminal } from './terminal';

const AUDIT_INTERVAL_MINUTES = 60;
/** A long backlog is sent over several runs, so that removals do not wait behind it. */
const MAX_ENROLLMENT_DURATION_MS = 7_000;
const MAX_ENROLLMENTS_PER_RUN = 200;

export type SyncContext = Context<
  | 'database'
  | 'clock'
  | 'config'
  | 'keyring'
  | 'logger'
  | 'realtimeBus'
  | 'fileStorage'
  | 'faceTerminal'
>;

async function removeFaces(
  { database, faceTerminal }: SyncContext,
  { door, connection }: Terminal,
  userNumbers: string[],
): Promise<void> {
  if (userNumbers.length === 0) return;
  await faceTerminal.removeUsers(connection, userNumbers);
  await deleteSentFaces(database, door.id, userNumbers);
}

/** Reading every user takes one request per 30, so most runs compare only the count. */
async function isAuditDue(
  { database, clock, faceTerminal }: SyncContext,
  { door, connection }: Terminal,
): Promise<boolean> {
  const { auditedAt, expectedUserCount } = await getAuditState(database, door.id);
  if (!auditedAt || auditedAt <= subMinutes(clock.now(), AUDIT_INTERVAL_MINUTES)) return true;
  return (await faceTerminal.countUsers(connection)) !== expectedUserCount;
}

/** Deletes users that the server did not enroll, and marks the faces that are gone as missing. */
async function auditUsers(context: SyncContext, terminal: Terminal): Promise<void> {
  const { database, clock, faceTerminal } = context;
  const doorId = terminal.door.id;
  const heldNumbers = new Set(await faceTerminal.listUserNumbers(terminal.connection));
  const sentFaces = await listSentFaces(database, doorId);
  const statuses = new Map(sentFaces.map(({ userNumber, status }) => [userNumber, status]));

  const unknownNumbers = [...heldNumbers].filter((number) => statuses.get(number) !== 'enrolled');
  const absentNumbers = [...statuses.keys()].filter((number) => !heldNumbers.has(number));
  await removeFaces(context, terminal, unknownNumbers);
  await deleteSentFaces(database, doorId, absentNumbers);
  await updateTerminal(database, doorId, { auditedAt: clock.now() });
}

/** Records the attempt first, so that no face can be on a terminal without a row. */
async function enrollFace(
  context: SyncContext,
  { door, connection }: Terminal,
  { userNumber, photoId, userId }: MissingFace,
): Promise<void> {
  const key = { doorId: door.id, userNumber };
  await upsertSentFace(context.database, { ...key, status: 'sending' });
  const jpeg = await readPhoto(context, photoId);
  const status = await context.faceTerminal.enrollFace(connection, { userNumber, jpeg });
  await upsertSentFace(context.database, { ...key, status });
  publishDataChanged(context, [userId], ['faceEnrollments']);
}

async function enrollMissingFaces(
  context: SyncContext,
  terminal: Terminal,
  scope: SyncScope,
): Promise<void> {
  // Most runs have nothing to send, and for a unit's door counting is much cheaper than listing.
  const { pendingAdditionCount } = await countFaces(context.database, scope);
  if (pendingAdditionCount === 0) return;

  const deadline = AbortSignal.timeout(MAX_ENROLLMENT_DURATION_MS);
  for (const face of await listMissingFaces(context.database, scope, MAX_ENROLLMENTS_PER_RUN)) {
    if (deadline.aborted) return;
    await enrollFace(context, terminal, face);
  }
}

/** A terminal that could open without asking the server loses the faces that it was sent. */
export async function reconcileTerminal(
  context: SyncContext,
  terminal: Terminal,
): Promise<TerminalSetup> {
  const { database, clock, config, faceTerminal } = context;
  const scope = { doorId: terminal.door.id, now: clock.now() };
  const eventUrl = new URL(`/api/v1${getEventPath(context, terminal)}`, config.publicUrl);

  const setup = await faceTerminal.applySettings(terminal.connection, eventUrl);
  if (setup !== 'ready') {
    const sentFaces = await listSentFaces(database, scope.doorId);
    const sentNumbers = sentFaces.map((face) => face.userNumber);
    await removeFaces(context, terminal, sentNumbers);
    return setup;
  }

  await removeFaces(context, terminal, await listSurplusUserNumbers(database, scope));
  if (await isAuditDue(context, terminal)) await auditUsers(context, terminal);
  await enrollMissingFaces(context, terminal, scope);
  return setup;
}
