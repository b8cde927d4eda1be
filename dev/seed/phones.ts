import type { PhoneEntryContent } from '@homeward/contracts/phones';
import type { Demo } from './demo';

/** The numbers are fictional. */
const PHONE_ENTRIES: PhoneEntryContent[] = [
  { category: 'property', label: '24 小时维修值班', phoneNumber: '0571-0000 8801' },
  { category: 'property', label: '南门门岗', phoneNumber: '0571-0000 8802' },
  { category: 'utilities', label: '供电抢修', phoneNumber: '0571-0000 1001' },
  { category: 'utilities', label: '供水热线', phoneNumber: '0571-0000 1002' },
  { category: 'utilities', label: '燃气抢修', phoneNumber: '0571-0000 1003' },
  { category: 'community', label: '社区居委会', phoneNumber: '0571-0000 2001' },
  { category: 'community', label: '社区卫生服务站', phoneNumber: '0571-0000 2002' },
  { category: 'services', label: '快递驿站', phoneNumber: '0571-0000 3001' },
];

export async function seedPhones({ context, laurel: { compoundId } }: Demo): Promise<void> {
  const entries = PHONE_ENTRIES.map((entry) => ({ ...entry, compoundId }));
  await context.database.insertInto('phoneEntries').values(entries).execute();
}
