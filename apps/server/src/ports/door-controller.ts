import { z } from 'zod';

export const doorConnectionSchema = z.object({
  driver: z.literal('httpRelay'),
  /** An IP address, because a host name could resolve outside the compound's device subnets. */
  host: z.ipv4(),
  port: z.int().min(1).max(65_535),
  /** The path and query of the open command. `{username}` and `{password}` are substituted. */
  pathTemplate: z.string().regex(/^\/[!-~]*$/),
  credentials: z.object({ username: z.string(), password: z.string() }).optional(),
});
export type DoorConnection = z.infer<typeof doorConnectionSchema>;

/** After `timeout` the door may have opened. After the other failures it has not. */
export type DoorCommandResult =
  'accepted' | 'rejected' | 'authenticationFailed' | 'unreachable' | 'timeout';

export interface DoorController {
  /** Sends the open command at most once, and never after `deadline` aborts. */
  openDoor: (connection: DoorConnection, deadline: AbortSignal) => Promise<DoorCommandResult>;
  /** Resolves with whether the controller is reachable. Never opens the door. */
  checkHealth: (connection: DoorConnection, deadline: AbortSignal) => Promise<boolean>;
}
