import { normalizePhoneNumber } from '@homeward/contracts/accounts';
import { type Address, normalizeRoomNumber, parseAddress } from '@homeward/contracts/compounds';

export type ResidentFilter =
  | { kind: 'phoneNumber'; phoneNumber: string }
  | { kind: 'address'; address: Address }
  | { kind: 'fragment'; text: string; roomNumber: string };

/** Interprets what staff typed: a phone number, an address, or part of a name, room or number. */
export function parseResidentFilter(search: string): ResidentFilter {
  const phoneNumber = normalizePhoneNumber(search);
  if (phoneNumber) return { kind: 'phoneNumber', phoneNumber };

  const address = parseAddress(search);
  if (address) return { kind: 'address', address };

  return { kind: 'fragment', text: search, roomNumber: normalizeRoomNumber(search) };
}
