// Creates bills, payments and orders through the API.
import { randomUUID } from 'node:crypto';
import {
  findTerminalKey,
  signConfirmation,
} from '@homeward/server/features/reconciliation/signatures';
import { createApiClient } from './api-client';
import { createCompound, createResident, createStaff } from './factories';
import type { TestServer } from './test-server';

export { FakePaymentGateway } from '../../dev/fakes/fake-payment-gateway';

export const BANK_ACCOUNT = {
  accountName: '测试物业',
  bankName: '示例银行',
  accountNumber: '0000111122223333',
};

/** Creates a compound with a bank account, an admin and the owner of 6-2-1203, and their actions. */
export async function createOffice(server: TestServer, compoundOverrides = {}) {
  const compound = await createCompound(server, {
    bankAccount: BANK_ACCOUNT,
    ...compoundOverrides,
  });
  return connectOffice(compound, await createStaff(compound), await createResident(compound));
}

export function connectOffice(compound, admin, owner) {
  const { server, compoundId, unitId } = compound;

  /** `path` is below the compound's. */
  function postAsAdmin(path: string, body = {}) {
    return admin.post(compound.path + path, { requestId: randomUUID(), ...body });
  }

  async function getAsAdmin(path: string) {
    return (await admin.get(compound.path + path)).body;
  }

  function issueBatch(overrides = {}, path = '/bill-batches') {
    return postAsAdmin(path, {
      item: '车位管理费',
      period: '2060-01',
      dueDate: '2060-01-31',
      target: { kind: 'residence', unitId, roomNumber: '1203' },
      pricing: { kind: 'fixed', amountMinor: 30_000 },
      ...overrides,
    });
  }

  /** Issues a bill of ¥300.00 to the owner. */
  async function issueBill(overrides = {}) {
    await issueBatch(overrides);
    const [{ id }] = (await getAsAdmin('/bills')).items;
    return { id, path: `${owner.path}/bills/${id}` };
  }

  function importLines(kind: string, lines: string[], mode = 'apply') {
    return admin.uploadFile(
      `${compound.path}/imports/${kind}?mode=${mode}`,
      Buffer.from(lines.join('\n')),
    );
  }

  async function buildSignedConfirmation(paymentRef: string, overrides = {}) {
    const body = {
      compoundId,
      paymentRef,
      transactionId: 'T1',
      status: 'paid',
      amountMinor: 30_000,
      ...overrides,
    };
    return {
      body,
      signature: signConfirmation(body, await findTerminalKey(server.context, compoundId)),
    };
  }

  function postConfirmation({ body, signature }) {
    const headers = signature ? { 'x-signature': signature } : {};
    return createApiClient(server, undefined, headers).post('/payment-confirmations', body);
  }

  return {
    compound,
    admin,
    owner,
    postAsAdmin,
    getAsAdmin,
    issueBatch,
    issueBill,
    buildSignedConfirmation,
    postConfirmation,
    getBill: ({ id }) => getAsAdmin(`/bills/${id}`),
    listReviewQueue: async () => (await getAsAdmin('/credits')).items,

    async createProcessingBill(overrides = {}) {
      const bill = await issueBill(overrides);
      return { ...bill, ...(await owner.put(`${bill.path}/payment`)).body.payment };
    },

    confirmPayment: async (paymentRef: string, overrides = {}) =>
      postConfirmation(await buildSignedConfirmation(paymentRef, overrides)),

    payAtCounter: ({ id }, overrides = {}) =>
      postAsAdmin(`/bills/${id}/counter-payments`, {
        method: 'cash',
        amountMinor: 30_000,
        ...overrides,
      }),

    /** Each line is `address,item,period,amount,due date`. */
    importBills: (lines: string[], mode?: string) =>
      importLines('bills', ['房屋,收费项目,账期,金额,缴费截止日', ...lines], mode),

    /** Each line is `amount,payer,memo`. */
    importStatement: (lines: string[], mode?: string) =>
      importLines(
        'statement',
        ['交易日期,收入,对方户名,附言', ...lines.map((line) => `2060-01-08,${line}`)],
        mode,
      ),

    /** Lists a product of ¥25.00 with a stock of 10. */
    async createProduct(overrides = {}) {
      const vendor = { name: '鲜果铺', phoneNumber: '95598', isApproved: true };
      const content = {
        vendorId: (await postAsAdmin('/vendors', vendor)).body.id,
        title: '脐橙',
        description: '五斤装',
        priceMinor: 2500,
        stockChange: 10,
        isListed: true,
        photoIds: [],
        ...overrides,
      };
      return { ...(await postAsAdmin('/products', content)).body, content, vendor };
    },

    placeOrder: ({ id }, overrides = {}, buyer = owner) =>
      buyer.post(`${buyer.path}/orders`, {
        requestId: randomUUID(),
        productId: id,
        quantity: 2,
        ...overrides,
      }),
  };
}
