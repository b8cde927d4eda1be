import { runConcurrently } from '@homeward/test/repetition';
import { createResident, uploadPhoto } from '@homeward/test/server/factories';
import { createOffice } from '@homeward/test/server/money-factories';
import { startTestServer } from '@homeward/test/server/test-server';
import { expireUnpaidOrders } from './order-service';

const server = await startTestServer();

let office;
let owner;
let product;

beforeEach(async () => {
  office = await createOffice(server);
  owner = office.owner;
  product = await office.createProduct();
});

async function getStock() {
  return (await office.admin.get(`${office.admin.path}/products/${product.id}`)).body.stock;
}

function editProduct(changes) {
  const body = { ...product.content, requestId: 'edit-request', stockChange: 0, ...changes };
  return office.admin.put(`${office.compound.path}/products/${product.id}`, body);
}

async function createOrder(overrides = {}, buyer = owner) {
  const path = `${buyer.path}/orders/${(await office.placeOrder(product, overrides, buyer)).body.id}`;
  return { ...(await buyer.get(path)).body, path };
}

describe('ordering', () => {
  it('sells 9 of 10 units to 30 concurrent orders of 3', async () => {
    const responses = await runConcurrently(30, () => office.placeOrder(product, { quantity: 3 }));

    expect(responses.filter(({ body }) => body.code === 'outOfStock')).toHaveLength(27);
    expect(await getStock()).toBe(1);
  });

  it("takes the price from the server, whatever the request's body says", async () => {
    const order = await createOrder({ priceMinor: 1, totalMinor: 1 });

    expect((await office.getBill({ id: order.billId })).amountMinor).toBe(5000);
  });

  it('is refused when the buyer saw another price', async () => {
    expect((await office.placeOrder(product, { expectedPriceMinor: 1 })).body.code).toBe(
      'priceChanged',
    );
  });

  it('reserves stock once for a repeated request', async () => {
    await runConcurrently(3, () => office.placeOrder(product, { requestId: 'same-request' }));

    expect(await getStock()).toBe(8);
  });

  it("ends when the vendor's approval is withdrawn", async () => {
    const vendorPath = `${office.compound.path}/vendors/${product.content.vendorId}`;

    await office.admin.put(vendorPath, { ...product.vendor, isApproved: false });

    expect((await owner.get(`${owner.path}/products`)).body.items).toEqual([]);
    expect((await office.placeOrder(product)).body.code).toBe('productUnavailable');
  });

  it('gives a member without canPay a bill that only that member can pay', async () => {
    const member = await createResident(office.compound, { role: 'family' });

    const { billId } = await createOrder({}, member);

    expect((await member.put(`${member.path}/bills/${billId}/payment`)).status).toBe(200);
    expect((await owner.get(`${owner.path}/bills/${billId}`)).status).toBe(404);
  });
});

describe('an unpaid order', () => {
  it.each([
    [
      'the buyer cancels it',
      (order) => runConcurrently(3, () => owner.post(`${order.path}/cancel`)),
    ],
    [
      'staff void its bill',
      (order) => office.postAsAdmin(`/bills/${order.billId}/void`, { reason: '缺货' }),
    ],
    ['the buyer deletes the account', () => owner.delete('/account')],
  ])('releases its stock once when %s', async (_description, endOrder) => {
    await endOrder(await createOrder());

    expect((await office.getAsAdmin('/orders')).items).toMatchObject([{ status: 'cancelled' }]);
    expect(await getStock()).toBe(10);
  });

  it.each([
    [6, 8],
    [7, 10],
  ])('after %i days leaves a stock of %i', async (days, expectedStock) => {
    await createOrder();
    server.clock.advanceBy({ days });

    await expireUnpaidOrders(server.context);

    expect(await getStock()).toBe(expectedStock);
  });

  it('cannot be delivered', async () => {
    const { body } = await office.postAsAdmin(`/orders/${(await createOrder()).id}/deliver`);

    expect(body.code).toBe('orderStatusChanged');
  });
});

describe('a paid order', () => {
  let order;

  beforeEach(async () => {
    order = await createOrder();
    await office.payAtCounter({ id: order.billId }, { amountMinor: 5000 });
  });

  it('cannot be cancelled', async () => {
    expect((await owner.post(`${order.path}/cancel`)).body.code).toBe('orderStatusChanged');
  });

  it('is delivered by staff', async () => {
    await office.postAsAdmin(`/orders/${order.id}/deliver`);

    expect((await owner.get(order.path)).body.status).toBe('delivered');
  });
});

describe('an edit', () => {
  it('restocks once, and keeps a sale made meanwhile', async () => {
    await createOrder();

    await runConcurrently(2, () => editProduct({ stockChange: 5 }));

    expect(await getStock()).toBe(13);
  });

  it('serves an added photo to residents', async () => {
    const photoId = await uploadPhoto(office.admin);

    await editProduct({ photoIds: [photoId] });

    expect((await owner.get(`${owner.path}/products/${product.id}/photos/${photoId}`)).status).toBe(
      200,
    );
  });

  it("refuses another compound's vendor", async () => {
    const { content } = await (await createOffice(server)).createProduct();

    expect((await editProduct({ vendorId: content.vendorId })).status).toBe(404);
  });
});
