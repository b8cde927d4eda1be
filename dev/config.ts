import { type Config, loadConfig } from '@homeward/server/config';

/** The configuration of development, tests and benchmarks. */
export const DEVELOPMENT_VARIABLES = {
  SERVER_SECRET: 'development secret that protects only demo data',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  PUBLIC_URL: 'http://localhost:3000',
  EMAIL_FROM: 'no-reply@homeward.example',
  // Parallel tests run several servers, and PostgreSQL allows 100 connections by default.
  DATABASE_POOL_SIZE: '8',
  PORT: '0',
  LOG_LEVEL: 'warn',
  // Every request comes from this computer, often from a script.
  REQUESTS_PER_MINUTE: '10000000',
};

export function loadDevelopmentConfig(
  variables: NodeJS.ProcessEnv & { DATABASE_URL: string },
): Config {
  return loadConfig({ ...DEVELOPMENT_VARIABLES, ...variables });
}
