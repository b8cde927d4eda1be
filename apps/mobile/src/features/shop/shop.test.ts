import { generateId } from '@homeward/test/app/builders';
import { createPhone, tapControl } from '@homeward/test/app/phone';
import { buildErrorResponse } from '@homeward/test/app/stub-api';
import { screen } from '@testing-library/react-native';

it('shows a buyer the new total after the price has changed', async () => {
  const product = {
    id: generateId(),
    title: 'Rice',
    priceMinor: 6800,
    stock: 9,
    isListed: true,
    photoIds: [],
    vendor: { name: 'Grocer', isApproved: true },
  };
  const phone = createPhone();
  phone.api.stubRoute('GET /bindings/:id/products/:id', product);
  await phone.launchApp(`/products/${product.id}/order`);
  await screen.findByText('Rice');
  phone.api.stubRoute('GET /bindings/:id/products/:id', { ...product, priceMinor: 7000 });
  phone.api.stubRoute('POST /bindings/:id/orders', buildErrorResponse('priceChanged'));

  await tapControl('Place order · ¥68.00');

  expect(await screen.findByRole('button', { name: 'Place order · ¥70.00' })).toBeOnTheScreen();
});
