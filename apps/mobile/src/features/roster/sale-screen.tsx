import type { ResidenceDetail } from '@homeward/contracts/roster';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { joinDetails } from '../../i18n/use-format';
import { Banner } from '../../ui/banner';
import { SectionTitle } from '../../ui/card';
import { FormScreen } from '../../ui/form/form-screen';
import { useForm } from '../../ui/form/use-form';
import { QueryGate } from '../../ui/query-content';
import { navigateBack } from '../../ui/screen-header';
import { useToast } from '../../ui/toast';
import { EMPTY_OWNER, ownerFormSchema, OwnersField } from './owners-field';
import { ResidenceHero } from './residence-hero';
import { useRecordSale, useRouteResidence } from './residence-queries';

const saleFormSchema = z.object({ newOwners: z.array(ownerFormSchema) });

function SaleForm({
  residence: { id, address, members },
}: {
  residence: ResidenceDetail;
}): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const recordSale = useRecordSale(id);
  const form = useForm({
    schema: saleFormSchema,
    initialValues: { newOwners: [EMPTY_OWNER] },
    async onSubmit(sale) {
      await recordSale.mutateAsync(sale);
      showToast({ title: t('roster.sale.done') });
      navigateBack();
    },
  });

  return (
    <FormScreen
      title={t('roster.sale.title')}
      form={form}
      submitLabel={t('roster.sale.submit')}
      submitTone="solidError"
    >
      <ResidenceHero address={address} caption={t('roster.sale.bills')} />
      {members.length > 0 && (
        <Banner
          tone="warning"
          icon="account-alert-outline"
          title={t('roster.sale.leavingMembers')}
          message={joinDetails(
            members.map(({ displayName }) => displayName ?? t('accounts.unnamed')),
          )}
        />
      )}
      <SectionTitle title={t('roster.sale.newOwners')} />
      <OwnersField field={form.fields.newOwners} />
    </FormScreen>
  );
}

export function SaleScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryGate title={t('roster.sale.title')} query={useRouteResidence()}>
      {(residence) => <SaleForm residence={residence} />}
    </QueryGate>
  );
}
