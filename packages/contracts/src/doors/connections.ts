import { z } from 'zod';
import { reportAs } from '../common';

const MAX_CREDENTIAL_LENGTH = 128;
const MAX_PATH_LENGTH = 500;

const deviceAddressSchema = z.object({
  /** An IP address, because a host name could resolve outside the compound's device subnets. */
  host: z.ipv4(reportAs('invalidIpAddress')),
  port: z.int(reportAs('invalidPort')).min(1).max(65_535),
});

const deviceCredentialsSchema = z.object({
  /** Printable ASCII without quotes and backslashes, because it is quoted in an HTTP header. */
  username: z
    .string()
    .max(MAX_CREDENTIAL_LENGTH, reportAs('tooLong'))
    .regex(/^[ !#-[\]-~]*$/, reportAs('invalidCharacters')),
  password: z.string().max(MAX_CREDENTIAL_LENGTH, reportAs('tooLong')),
});
export type DeviceCredentials = z.infer<typeof deviceCredentialsSchema>;

/** The number of the door or lane on a device that drives several. */
const channelSchema = z.int(reportAs('invalidChannel')).min(1).max(255);

export const doorConnectionSchema = z.discriminatedUnion('driver', [
  deviceAddressSchema.extend({
    driver: z.literal('httpRelay'),
    /** The path and query of the open command. `{username}` and `{password}` are substituted. */
    pathTemplate: z
      .string()
      .max(MAX_PATH_LENGTH, reportAs('tooLong'))
      .regex(/^\/[!-~]*$/, reportAs('invalidPathTemplate')),
    credentials: deviceCredentialsSchema.optional(),
  }),
  deviceAddressSchema.extend({
    driver: z.literal('weigeng'),
    /** The nine digits on the controller's label. */
    serialNumber: z.int(reportAs('invalidSerialNumber')).min(100_000_000).max(999_999_999),
    channel: channelSchema.max(4),
  }),
  deviceAddressSchema.extend({
    driver: z.literal('hikvision'),
    /** A `faceTerminal` opens like a `doorController`, and also receives the residents' faces. */
    deviceKind: z.enum(['doorController', 'barrier', 'faceTerminal']),
    channel: channelSchema,
    credentials: deviceCredentialsSchema,
  }),
  deviceAddressSchema.extend({
    driver: z.literal('dahua'),
    channel: channelSchema,
    credentials: deviceCredentialsSchema,
  }),
]);
export type DoorConnection = z.infer<typeof doorConnectionSchema>;

export type DriverConnection<Driver extends DoorConnection['driver']> = Extract<
  DoorConnection,
  { driver: Driver }
>;

/**
 * `unsupported`: the firmware lacks the request. After `timeout` the device may have executed it.
 * After the other failures it has not.
 */
export type DeviceFailure =
  'rejected' | 'unsupported' | 'authenticationFailed' | 'unreachable' | 'timeout';

/** `reachable`: the device accepts connections, but only an open command can test the rest. */
export type DeviceHealth = 'accepted' | 'reachable' | DeviceFailure;
