import { formatMoney } from '@homeward/contracts/money';
import {
  MAX_ORDER_QUANTITY,
  newOrderSchema,
  orderNoteSchema,
  type ProductDetail,
} from '@homeward/contracts/shop';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { RowGroup } from '../../ui/card';
import { Hint } from '../../ui/form/field-frame';
import { FormScreen } from '../../ui/form/form-screen';
import { allowEmpty } from '../../ui/form/optional-field';
import { StepperRow } from '../../ui/form/stepper-row';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { ListRow } from '../../ui/list-row';
import { QueryGate } from '../../ui/query-content';
import { useBinding } from '../bindings/binding-selection';
import { ProductRow } from './product-parts';
import { usePlaceOrder, useProduct } from './queries';

const orderFormSchema = newOrderSchema
  .pick({ quantity: true })
  .extend({ note: allowEmpty(orderNoteSchema) });

function OrderForm({ product }: { product: ProductDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatAddress } = useFormat();
  const { address, compound } = useBinding();
  const placeOrder = usePlaceOrder();
  const form = useForm({
    schema: orderFormSchema,
    initialValues: { quantity: 1, note: '' },
    async onSubmit(values) {
      const { id } = await placeOrder.mutateAsync({
        ...values,
        productId: product.id,
        expectedPriceMinor: product.priceMinor,
      });
      router.replace(`/orders/${id}`);
    },
  });
  const amount = formatMoney(product.priceMinor * form.values.quantity);
  const maxQuantity = Math.max(1, Math.min(product.stock, MAX_ORDER_QUANTITY));

  return (
    <FormScreen
      title={t('shop.form.title')}
      form={form}
      submitLabel={t('shop.form.submit', { amount })}
    >
      {address && (
        <RowGroup>
          <ListRow
            icon="map-marker-outline"
            title={formatAddress(address)}
            subtitle={t('shop.form.deliverTo', { compoundName: compound.name })}
          />
        </RowGroup>
      )}
      <RowGroup>
        <ProductRow product={product} />
        <StepperRow
          field={form.fields.quantity}
          title={t('shop.form.quantity')}
          min={1}
          max={maxQuantity}
        />
      </RowGroup>
      <TextField
        field={form.fields.note}
        label={t('shop.form.note')}
        placeholder={t('shop.form.notePlaceholder')}
      />
      <Hint text={t('shop.orders.paymentHint')} />
    </FormScreen>
  );
}

export function OrderFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { productId } = useLocalSearchParams<{ productId: string }>();
  return (
    <QueryGate title={t('shop.form.title')} query={useProduct(productId)}>
      {(product) => <OrderForm product={product} />}
    </QueryGate>
  );
}
