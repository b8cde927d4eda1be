import { DOOR_PASSWORD_LENGTH } from '@homeward/contracts/passwords';
import type { Context } from '../../context';
import { generateDigits } from '../../crypto/tokens';
import { runTransaction } from '../../database/transaction';
import type { Resident } from '../../http/authorization';
import { publishDataChanged } from '../../realtime/realtime-bus';
import { type BindingContext, requireLockedBinding } from '../bindings/service';
import {
  deleteBindingPassword,
  findEncryptedPassword,
  insertPassword,
  type PasswordHolder,
} from './repository';

type PasswordContext = Context<'database' | 'keyring'>;

export function hashPassword({ keyring }: Context<'keyring'>, password: string): Buffer {
  return keyring.hashText(`doorPassword:${password}`);
}

/** Draws random digits until it has a password that the residence does not use. */
export async function issuePassword(
  context: PasswordContext,
  residenceId: string,
  holder: PasswordHolder,
): Promise<string> {
  const password = generateDigits(DOOR_PASSWORD_LENGTH);
  const isUnique = await insertPassword(context.database, {
    ...holder,
    residenceId,
    keyedHash: hashPassword(context, password),
    encryptedPassword: context.keyring.encryptBytes(Buffer.from(password)),
  });
  return isUnique ? password : issuePassword(context, residenceId, holder);
}

export async function findPassword(
  { database, keyring }: PasswordContext,
  holder: PasswordHolder,
): Promise<string | undefined> {
  const row = await findEncryptedPassword(database, holder);
  return row && keyring.decryptBytes(row.encryptedPassword).toString();
}

/** A resident gets a password on first request, so only passwords in use can be guessed. */
export function getOwnPassword(
  context: BindingContext & PasswordContext,
  resident: Resident,
  { shouldRegenerate }: { shouldRegenerate: boolean },
): Promise<{ password: string }> {
  const { bindingId, residenceId, userId } = resident;
  return runTransaction(context, async (transaction) => {
    await requireLockedBinding(transaction, resident);
    if (shouldRegenerate) {
      await deleteBindingPassword(transaction.database, bindingId);
      publishDataChanged(transaction, [userId], ['credentials']);
    }
    const password = await findPassword(transaction, { bindingId });
    return { password: password ?? (await issuePassword(transaction, residenceId, { bindingId })) };
  });
}
