// Tests of the server, the contracts and the development tools. The app has its own configuration.
export default {
  roots: ['<rootDir>/apps/server', '<rootDir>/packages'],
  testMatch: ['**/*.test.ts'],
  extensionsToTreatAsEsm: ['.ts'],
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  globalSetup: '<rootDir>/test/server/global-setup.js',
  globalTeardown: '<rootDir>/test/server/global-teardown.js',
  testTimeout: 60_000,
  // Each worker can open about 25 connections, and PostgreSQL allows 100 by default.
  maxWorkers: 3,
  workerIdleMemoryLimit: '1GB',
};
