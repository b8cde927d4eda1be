import { formatDecimalAmount, yuanTextSchema } from '@homeward/contracts/money';
import {
  MAX_PRODUCT_DESCRIPTION_LENGTH,
  MAX_PRODUCT_PHOTO_COUNT,
  MAX_PRODUCT_TITLE_LENGTH,
  type ProductDetail,
  productSubmissionSchema,
  stockSchema,
} from '@homeward/contracts/shop';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ErrorBanner } from '../../ui/banner';
import { RowGroup } from '../../ui/card';
import { AmountField } from '../../ui/form/amount-field';
import { SingleChoiceField } from '../../ui/form/chip-fields';
import { FormScreen } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { SwitchRow } from '../../ui/form/toggle-fields';
import { useForm } from '../../ui/form/use-form';
import { QueryGate } from '../../ui/query-content';
import { navigateBack } from '../../ui/screen-header';
import { useToast } from '../../ui/toast';
import { PhotoField } from '../photos/photo-field';
import { createPhotosSchema } from '../photos/photo-source';
import { usePhotoUploads } from '../photos/use-photo-uploads';
import { useProductPath } from './product-parts';
import { useProduct } from './queries';
import { useSaveProduct, useVendors } from './staff-queries';

const productFormSchema = productSubmissionSchema
  .pick({ vendorId: true, title: true, description: true, isListed: true })
  .extend({
    priceMinor: yuanTextSchema.pipe(productSubmissionSchema.shape.priceMinor),
    stock: z
      .string()
      .transform((text) => (text.trim() === '' ? NaN : Number(text.normalize('NFKC'))))
      .pipe(stockSchema),
    photos: createPhotosSchema(MAX_PRODUCT_PHOTO_COUNT),
  });

function useInitialValues(product: ProductDetail | undefined): z.input<typeof productFormSchema> {
  const productPath = useProductPath(product?.id ?? '');
  return {
    vendorId: product?.vendor.id ?? '',
    title: product?.title ?? '',
    description: product?.description ?? '',
    isListed: product?.isListed ?? true,
    priceMinor: product ? formatDecimalAmount(product.priceMinor) : '',
    stock: String(product?.stock ?? ''),
    photos: product?.photoIds.map((id) => ({ id, path: `${productPath}/photos/${id}` })) ?? [],
  };
}

function ProductForm({ product }: { product?: ProductDetail }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const uploads = usePhotoUploads();
  const vendorsQuery = useVendors();
  const saveProduct = useSaveProduct(product?.id);
  const [initialStock] = useState(product?.stock ?? 0);
  const form = useForm({
    schema: productFormSchema,
    initialValues: useInitialValues(product),
    async onSubmit({ photos, stock, ...content }) {
      await uploads.submitWithPhotos(photos, (photoIds) =>
        saveProduct.mutateAsync({ ...content, photoIds, stockChange: stock - initialStock }),
      );
      showToast({ title: t('common.saved') });
      navigateBack();
    },
  });
  const { fields } = form;

  return (
    <FormScreen
      title={t(product ? 'shop.products.edit' : 'shop.products.add')}
      form={form}
      submitLabel={t('common.save')}
    >
      <PhotoField
        field={fields.photos}
        label={t('shop.products.photos')}
        uploads={uploads}
        maxCount={MAX_PRODUCT_PHOTO_COUNT}
      />
      <TextField
        field={fields.title}
        label={t('shop.products.title')}
        maxCodePointCount={MAX_PRODUCT_TITLE_LENGTH}
      />
      <AmountField field={fields.priceMinor} label={t('shop.products.price')} />
      <TextField field={fields.stock} label={t('shop.products.stock')} inputMode="numeric" />
      <SingleChoiceField
        field={fields.vendorId}
        label={t('shop.vendor')}
        options={vendorsQuery.data?.map(({ id, name }) => ({ value: id, label: name })) ?? []}
      />
      <ErrorBanner error={vendorsQuery.error} />
      <TextField
        multiline
        field={fields.description}
        label={t('shop.products.description')}
        maxCodePointCount={MAX_PRODUCT_DESCRIPTION_LENGTH}
      />
      <RowGroup>
        <SwitchRow
          field={fields.isListed}
          title={t('shop.products.isListed')}
          subtitle={t('shop.products.listedHint')}
        />
      </RowGroup>
    </FormScreen>
  );
}

export function NewProductScreen(): ReactElement {
  return <ProductForm />;
}

export function EditProductScreen(): ReactElement {
  const { t } = useTranslation();
  const { productId } = useLocalSearchParams<{ productId: string }>();
  return (
    <QueryGate title={t('shop.products.edit')} query={useProduct(productId)}>
      {(product) => <ProductForm product={product} />}
    </QueryGate>
  );
}
