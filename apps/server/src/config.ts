import { z } from 'zod';

const baseUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
  .overwrite((url) => url.replace(/\/$/, ''));

const portSchema = z.coerce.number().int().min(0).max(65_535);

/** Each group configures one optional service, which needs all of its variables. */
const VARIABLE_GROUPS = [
  ['TURN_URLS', 'TURN_SECRET'],
  ['MEDIAMTX_API_URL', 'MEDIAMTX_HLS_URL'],
  ['S3_BUCKET_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
];

function checkVariableGroups(variables: Record<string, unknown>, context: z.RefinementCtx): void {
  for (const group of VARIABLE_GROUPS) {
    const missingNames = group.filter((name) => variables[name] === undefined);
    if (missingNames.length === group.length) continue;
    for (const name of missingNames) context.addIssue({ code: 'custom', path: [name] });
  }
}

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  PUBLIC_URL: baseUrlSchema,
  SERVER_SECRET: z.string().min(32, 'must have at least 32 characters'),
  EMAIL_FROM: z.email().optional(),
  SMS_GATEWAY_DOMAIN: z.hostname().optional(),
  TURN_URLS: z
    .string()
    .regex(/^turns?:[^,]+(,turns?:[^,]+)*$/, 'must be turn: URLs, separated by commas')
    .optional(),
  TURN_SECRET: z.string().min(16, 'must have at least 16 characters').optional(),
  TURN_RELAY_ONLY: z.stringbool().default(false),
  MEDIAMTX_API_URL: baseUrlSchema.optional(),
  MEDIAMTX_HLS_URL: baseUrlSchema.optional(),
  S3_BUCKET_URL: baseUrlSchema.optional(),
  S3_ACCESS_KEY_ID: z.string().min(1).optional(),
  S3_SECRET_ACCESS_KEY: z.string().min(1).optional(),
  S3_REGION: z.string().default('us-east-1'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).default(20),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  TRUSTED_PROXIES: z.string().default('loopback'),
  FILE_STORAGE_DIRECTORY: z.string().default('.data/files'),
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(600),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export interface S3Config {
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  smtpUrl: string;
  publicUrl: string;
  serverSecret: string;
  emailFrom: string;
  smsGatewayDomain: string | undefined;
  turn: { urls: string[]; secret: string; isRelayOnly: boolean } | undefined;
  mediaMtx: { apiUrl: string; hlsUrl: string } | undefined;
  s3: S3Config | undefined;
  metricsAddress: { host: string; port: number } | undefined;
  host: string;
  port: number;
  trustedProxies: string;
  fileStorageDirectory: string;
  requestsPerMinute: number;
  logLevel: string;
}

/** Throws an error that names each missing or invalid variable, but never its value. */
export function loadConfig(environment: NodeJS.ProcessEnv = process.env): Config {
  const { data: variables, error } = environmentSchema
    .superRefine(checkVariableGroups)
    .safeParse(environment);
  if (error) {
    const problems = error.issues.map((issue) => {
      const variableName = issue.path.join('.');
      return `${variableName}: ${environment[variableName] ? issue.message : 'is required'}`;
    });
    throw new Error(`Invalid configuration. ${problems.join('; ')}`);
  }

  const { TURN_URLS, TURN_SECRET, MEDIAMTX_API_URL, MEDIAMTX_HLS_URL } = variables;
  const { S3_BUCKET_URL, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY, METRICS_PORT } = variables;
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    smtpUrl: variables.SMTP_URL,
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    serverSecret: variables.SERVER_SECRET,
    emailFrom: variables.EMAIL_FROM ?? `no-reply@${new URL(variables.PUBLIC_URL).hostname}`,
    smsGatewayDomain: variables.SMS_GATEWAY_DOMAIN,
    turn:
      TURN_URLS && TURN_SECRET
        ? {
            urls: TURN_URLS.split(','),
            secret: TURN_SECRET,
            isRelayOnly: variables.TURN_RELAY_ONLY,
          }
        : undefined,
    mediaMtx:
      MEDIAMTX_API_URL && MEDIAMTX_HLS_URL
        ? { apiUrl: MEDIAMTX_API_URL, hlsUrl: MEDIAMTX_HLS_URL }
        : undefined,
    s3:
      S3_BUCKET_URL && S3_ACCESS_KEY_ID && S3_SECRET_ACCESS_KEY
        ? {
            bucketUrl: S3_BUCKET_URL,
            region: variables.S3_REGION,
            accessKeyId: S3_ACCESS_KEY_ID,
            secretAccessKey: S3_SECRET_ACCESS_KEY,
          }
        : undefined,
    metricsAddress: METRICS_PORT ? { host: variables.METRICS_HOST, port: METRICS_PORT } : undefined,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxies: variables.TRUSTED_PROXIES,
    fileStorageDirectory: variables.FILE_STORAGE_DIRECTORY,
    requestsPerMinute: variables.REQUESTS_PER_MINUTE,
    logLevel: variables.LOG_LEVEL,
  };
}
