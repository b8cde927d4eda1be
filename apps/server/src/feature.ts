import type { ClientMessage } from '@homeward/contracts/realtime';
import type { ServerContext } from './context';
import type { AuthenticatedSession } from './http/authorization';
import type { Api } from './http/http-server';
import type { RunnableJob } from './jobs/job';
import type { PeriodicTask } from './jobs/scheduler';

/** Everything that one feature adds to the server. */
export interface Feature {
  /** Routes below /api/v1. */
  registerRoutes?: (api: Api, context: ServerContext) => void;
  /** Web pages, with absolute paths. */
  registerPages?: (http: Api, context: ServerContext) => void;
  jobs?: RunnableJob[];
  periodicTasks?: PeriodicTask[];
  /** Receives every message of an authenticated WebSocket. */
  handleClientMessage?: (
    context: ServerContext,
    session: AuthenticatedSession,
    message: ClientMessage,
  ) => Promise<void>;
}
