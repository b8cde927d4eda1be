import { createKeyring } from './keyring';

const keyring = createKeyring('first secret');

it('decrypts what it encrypted', () => {
  const encrypted = keyring.encryptBytes(Buffer.from('482917'));

  expect(keyring.decryptBytes(encrypted).toString()).toBe('482917');
});

it('refuses data that another secret encrypted', () => {
  const encrypted = createKeyring('second secret').encryptBytes(Buffer.from('482917'));

  expect(() => keyring.decryptBytes(encrypted)).toThrow('unable to authenticate data');
});
