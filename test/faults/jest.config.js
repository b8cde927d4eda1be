import serverConfig from '../../jest.config.js';

export default {
  ...serverConfig,
  rootDir: '../..',
  roots: ['<rootDir>/test/faults'],
  testTimeout: 900_000,
  verbose: true,
};
