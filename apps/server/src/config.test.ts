import { loadConfig } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://db.example/homeward',
  SMTP_URL: 'smtps://mail.example',
  PUBLIC_URL: 'https://homeward.example',
  SERVER_SECRET: 's'.repeat(32),
};

it.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is missing', (variableName) => {
  const environment = { ...REQUIRED_VARIABLES, [variableName]: undefined };

  expect(() => loadConfig(environment)).toThrow(`${variableName}: is required`);
});

it('reports a short SERVER_SECRET without its value', () => {
  const environment = { ...REQUIRED_VARIABLES, SERVER_SECRET: 'hunter2' };

  expect(() => loadConfig(environment)).toThrow(
    new Error('Invalid configuration. SERVER_SECRET: must have at least 32 characters'),
  );
});

it('binds to loopback by default', () => {
  expect(loadConfig(REQUIRED_VARIABLES).host).toBe('127.0.0.1');
});
