import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ButtonRow } from '../../ui/screen';
import { useStartPayment } from './queries';

/** A footer that starts or resumes a payment and opens checkout. `children` are secondary buttons. */
export function PayActions({
  billId,
  label,
  children,
}: PropsWithChildren<{ billId: string; label: string }>): ReactElement {
  const startPayment = useStartPayment(billId);

  function openCheckout(): void {
    startPayment.mutate(undefined, {
      onSuccess: () => router.navigate(`/bills/${billId}/checkout`),
    });
  }

  return (
    <>
      <ErrorBanner error={startPayment.error} />
      <ButtonRow>
        {children}
        <Button fill label={label} isLoading={startPayment.isPending} onPress={openCheckout} />
      </ButtonRow>
    </>
  );
}
