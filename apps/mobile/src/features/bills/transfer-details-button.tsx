import { formatDecimalAmount } from '@homeward/contracts/money';
import type { BankAccount } from '@homeward/contracts/payments';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { useAnnouncement } from '../../ui/use-announcement';
import { useErrorToast } from '../../ui/use-error-toast';

const FIELD_NAMES = ['accountName', 'accountNumber', 'bankName', 'amount', 'paymentRef'] as const;

function CopyRow({ name, value }: { name: string; value: string }): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const showErrorToast = useErrorToast();
  const [isCopied, setIsCopied] = useState(false);
  useAnnouncement(isCopied ? t('bills.checkout.copied') : undefined);

  return (
    <ListRow
      title={value}
      subtitle={name}
      trailing={
        <Button
          isCompact
          tone={isCopied ? 'neutral' : 'primary'}
          label={t(isCopied ? 'bills.checkout.copied' : 'bills.checkout.copy')}
          accessibilityLabel={isCopied ? undefined : t('bills.checkout.copyField', { name })}
          onPress={() =>
            void clipboard.copyText(value).then(() => setIsCopied(true), showErrorToast)
          }
        />
      }
    />
  );
}

interface TransferDetailsButtonProps {
  bankAccount: BankAccount;
  paymentRef: string;
  amountMinor: number;
}

/** Opens a sheet from which each field of the transfer can be copied into a banking app. */
export function TransferDetailsButton({
  bankAccount,
  paymentRef,
  amountMinor,
}: TransferDetailsButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const values = { ...bankAccount, paymentRef, amount: formatDecimalAmount(amountMinor) };

  return (
    <>
      <Button
        fill
        icon="content-copy"
        label={t('bills.checkout.copyDetails')}
        onPress={() => setIsVisible(true)}
      />
      <Sheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        title={t('bills.checkout.copyDetails')}
        message={t('bills.checkout.copyHint')}
      >
        <RowGroup>
          {FIELD_NAMES.map((name) => (
            <CopyRow key={name} name={t(`bills.transferFields.${name}`)} value={values[name]} />
          ))}
        </RowGroup>
        <Button tone="neutral" label={t('common.done')} onPress={() => setIsVisible(false)} />
      </Sheet>
    </>
  );
}
