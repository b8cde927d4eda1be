import { PAYMENT_TIMEOUT_DAYS } from '@homeward/contracts/payments';
import type { VendorContent } from '@homeward/contracts/shop';
import { insertOrderBill } from '@homeward/server/features/bills/repository';
import { insertOrder } from '@homeward/server/features/shop/order-repository';
import { replaceProductPhotos } from '@homeward/server/features/shop/product-repository';
import { upsertVendor } from '@homeward/server/features/shop/vendor-repository';
import type { Actor } from '@homeward/server/http/authorization';
import { addDays, addMinutes } from 'date-fns';
import { PRODUCT_SVGS } from '../pictures/products';
import type { Demo } from './demo';
import { createPastKey, insertDrawing } from './history';
import { payInFull } from './ledger-records';

/** An older order has been delivered. */
const DELIVERY_HOURS = 20;

interface OrderPlan {
  buyer: Actor;
  quantity: number;
  ageHours: number;
  note?: string;
}

interface ProductPlan {
  title: string;
  description: string;
  priceMinor: number;
  stock: number;
  drawings: string[];
  orders?: OrderPlan[];
}

function planVendors({
  owner,
  elder,
}: Demo['people']): (VendorContent & { products: ProductPlan[] })[] {
  return [
    {
      name: '邻里鲜果铺',
      phoneNumber: '0571-0000 3201',
      isApproved: true,
      products: [
        {
          title: '赣南脐橙 5 斤装',
          description:
            '果园现摘，皮薄多汁，每箱 10 到 12 个。\n\n上午付款，当天傍晚送到家。坏果包赔。',
          priceMinor: 3990,
          stock: 46,
          drawings: [PRODUCT_SVGS.oranges, PRODUCT_SVGS.orangeSlice],
          orders: [{ buyer: owner, quantity: 1, ageHours: 49 }],
        },
        {
          title: '散养土鸡蛋 30 枚',
          description: '林下散养，每周二、周五到货。请冷藏保存。',
          priceMinor: 4500,
          stock: 4,
          drawings: [PRODUCT_SVGS.eggs],
        },
        {
          title: '桂花蜜 500 克',
          description: '秋天采的金桂配百花蜜，冲水、做甜品都合适。',
          priceMinor: 5800,
          stock: 0,
          drawings: [PRODUCT_SVGS.honey],
        },
      ],
    },
    {
      name: '南门粮油水站',
      phoneNumber: '0571-0000 3202',
      isApproved: true,
      products: [
        {
          title: '东北长粒香米 10 斤',
          description: '当季新米，真空包装，送货上楼。',
          priceMinor: 6800,
          stock: 80,
          drawings: [PRODUCT_SVGS.rice],
          orders: [{ buyer: elder, quantity: 1, ageHours: 5, note: '腿脚慢，敲门后请多等一会儿' }],
        },
        {
          title: '桶装山泉水 18.9 升',
          description: '送水上门，可代为换桶。空桶请交给送水师傅。',
          priceMinor: 2200,
          stock: 200,
          drawings: [PRODUCT_SVGS.water],
          orders: [{ buyer: owner, quantity: 2, ageHours: 2, note: '放在门口就行' }],
        },
      ],
    },
    { name: '阿芳烘焙', phoneNumber: '0571-0000 3203', isApproved: false, products: [] },
  ];
}

async function seedProduct(
  { context, people }: Demo,
  { drawings, orders = [], ...product }: ProductPlan & { id: string; vendorId: string },
): Promise<void> {
  const { database } = context;
  const { compoundId, userId } = people.customerService;
  const { id: productId, vendorId, title, priceMinor } = product;
  await database
    .insertInto('products')
    .values({ ...product, compoundId, isListed: true })
    .execute();
  const photoIds = await Promise.all(drawings.map((svg) => insertDrawing(context, userId, svg)));
  await replaceProductPhotos(database, productId, photoIds);

  for (const { buyer, ageHours, ...order } of orders) {
    const { id, createdAt } = await createPastKey(context, ageHours);
    const amountMinor = priceMinor * order.quantity;
    const billId = await insertOrderBill(
      database,
      {
        compoundId,
        buyerBindingId: buyer.bindingId,
        item: `${title} × ${order.quantity}`,
        amountMinor,
        issuedAt: createdAt,
      },
      addDays(createdAt, PAYMENT_TIMEOUT_DAYS),
    );
    await payInFull(context, compoundId, [{ id: billId, amountMinor }], addMinutes(createdAt, 25));
    const deliveredAt = ageHours > DELIVERY_HOURS ? addMinutes(createdAt, 170) : null;
    await insertOrder(database, {
      ...order,
      id,
      compoundId,
      productId,
      vendorId,
      billId,
      title,
      deliveredAt,
    });
  }
}

export async function seedShop(demo: Demo): Promise<void> {
  const { context, laurel, people } = demo;
  let ageHours = 100;
  for (const { products, ...vendor } of planVendors(people)) {
    const { id: vendorId } = await createPastKey(context, 200);
    await upsertVendor(context.database, { compoundId: laurel.compoundId, id: vendorId }, vendor);
    for (const product of products) {
      ageHours += 1;
      const { id } = await createPastKey(context, ageHours);
      await seedProduct(demo, { ...product, id, vendorId });
    }
  }
}
