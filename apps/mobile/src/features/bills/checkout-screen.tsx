import type { BillDetail } from '@homeward/contracts/bills';
import type { ProcessingPayment } from '@homeward/contracts/payments';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { useServices } from '../../services/services';
import { useIsScreenVisible } from '../../services/use-is-screen-visible';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { QueryGate } from '../../ui/query-content';
import { ButtonRow, Screen, ScrollContent } from '../../ui/screen';
import { navigateBack } from '../../ui/screen-header';
import { Spinner } from '../../ui/spinner';
import { StateView } from '../../ui/state-view';
import { Text } from '../../ui/text';
import { useAppTheme } from '../../ui/theme';
import { PaymentResult } from './payment-result';
import { useBill } from './queries';
import { TransferDetailsButton } from './transfer-details-button';

/** The app supplies the origin itself, and the WebView cannot leave it. */
function CheckoutPage({ checkoutPath }: { checkoutPath: string }): ReactElement {
  const { t } = useTranslation();
  const { WebView, config, display } = useServices();
  const { language } = useFormat();
  const { isLargeText } = useAppTheme();
  const isVisible = useIsScreenVisible();
  const [hasFailed, setHasFailed] = useState(false);
  // The page has a QR code.
  useEffect(() => (isVisible ? display.raiseBrightness() : undefined), [display, isVisible]);

  if (hasFailed) {
    return (
      <ScrollContent>
        <StateView
          icon="wifi-off"
          tone="warning"
          title={t('common.loadFailed')}
          message={t('errors.noResponse')}
        >
          <Button icon="refresh" label={t('common.retry')} onPress={() => setHasFailed(false)} />
        </StateView>
      </ScrollContent>
    );
  }
  return (
    <Column fill>
      {/* The WebView is transparent until the page has loaded. */}
      <Column aria-hidden justify="center" style={StyleSheet.absoluteFill}>
        <Spinner size="large" />
      </Column>
      <WebView
        source={{
          uri: `${config.apiUrl}${checkoutPath}?language=${language}&isLargeText=${isLargeText}`,
        }}
        label={t('bills.checkout.title')}
        onMessage={() => undefined}
        onError={() => setHasFailed(true)}
      />
    </Column>
  );
}

function PendingCheckout({
  bill,
  payment,
}: {
  bill: BillDetail;
  payment: ProcessingPayment;
}): ReactElement {
  const { t } = useTranslation();
  const { bankAccount, paymentRef, checkoutPath } = payment;
  const footer = bankAccount ? (
    <ButtonRow>
      <Button tone="neutral" label={t('common.close')} onPress={navigateBack} />
      <TransferDetailsButton
        bankAccount={bankAccount}
        paymentRef={paymentRef}
        amountMinor={bill.dueMinor}
      />
    </ButtonRow>
  ) : (
    <Text variant="caption" align="center">
      {t('bills.checkout.waiting')}
    </Text>
  );

  return (
    <Screen title={t('bills.checkout.title')} footer={footer}>
      <CheckoutPage checkoutPath={checkoutPath} />
    </Screen>
  );
}

/** The server's bill decides what is shown. The page itself reports nothing to the app. */
export function CheckoutScreen(): ReactElement {
  const { t } = useTranslation();
  const { billId } = useLocalSearchParams<{ billId: string }>();
  return (
    <QueryGate title={t('bills.checkout.title')} query={useBill(billId)}>
      {(bill) =>
        bill.payment ? (
          <PendingCheckout bill={bill} payment={bill.payment} />
        ) : (
          <PaymentResult bill={bill} />
        )
      }
    </QueryGate>
  );
}
