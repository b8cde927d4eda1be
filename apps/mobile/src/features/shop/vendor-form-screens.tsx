import { type Vendor, vendorContentSchema } from '@homeward/contracts/shop';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../ui/card';
import { FormScreen } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { SwitchRow } from '../../ui/form/toggle-fields';
import { useForm } from '../../ui/form/use-form';
import { QueryGate, RefusalScreen } from '../../ui/query-content';
import { navigateBack } from '../../ui/screen-header';
import { useToast } from '../../ui/toast';
import { useSaveVendor, useVendors } from './staff-queries';

function VendorForm({ vendor }: { vendor?: Vendor }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const saveVendor = useSaveVendor(vendor?.id);
  const form = useForm({
    schema: vendorContentSchema,
    initialValues: vendor ?? { name: '', phoneNumber: '', isApproved: false },
    async onSubmit(content) {
      await saveVendor.mutateAsync(content);
      showToast({ title: t('common.saved') });
      navigateBack();
    },
  });

  return (
    <FormScreen
      title={t(vendor ? 'shop.vendors.edit' : 'shop.vendors.add')}
      form={form}
      submitLabel={t('common.save')}
    >
      <TextField field={form.fields.name} label={t('shop.vendors.name')} />
      <TextField
        field={form.fields.phoneNumber}
        label={t('shop.vendors.phoneNumber')}
        inputMode="tel"
      />
      <RowGroup>
        <SwitchRow
          field={form.fields.isApproved}
          title={t('shop.vendors.approved')}
          subtitle={t('shop.vendors.approvalHint')}
        />
      </RowGroup>
    </FormScreen>
  );
}

export function NewVendorScreen(): ReactElement {
  return <VendorForm />;
}

export function EditVendorScreen(): ReactElement {
  const { t } = useTranslation();
  const { vendorId } = useLocalSearchParams();
  return (
    <QueryGate title={t('shop.vendors.edit')} query={useVendors()}>
      {(vendors) => {
        const vendor = vendors.find(({ id }) => id === vendorId);
        return vendor ? <VendorForm vendor={vendor} /> : <RefusalScreen code="notFound" />;
      }}
    </QueryGate>
  );
}
