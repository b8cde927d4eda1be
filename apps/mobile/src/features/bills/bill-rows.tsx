import {
  type AddressedBill,
  type Bill,
  type BillSummary,
  formatBillTitle,
  formatPeriod,
} from '@homeward/contracts/bills';
import { formatMoney } from '@homeward/contracts/money';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../i18n/use-format';
import { Amount } from '../../ui/amount';
import { Button } from '../../ui/button';
import { IconBox, type IconName } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

/** An item is free text, so its icon comes from the first pattern that it matches. */
const ITEM_ICONS: [RegExp, IconName][] = [
  [/车|parking/i, 'car-outline'],
  [/电梯|elevator/i, 'elevator-passenger-outline'],
  [/水|water/i, 'water-outline'],
  [/电|electric/i, 'lightning-bolt-outline'],
  [/暖|燃气|heat|gas/i, 'fire'],
  [/物业|property|service/i, 'office-building-outline'],
];

function getBillIcon({ item, period }: Bill): IconName {
  if (period === null) return 'shopping-outline';
  return ITEM_ICONS.find(([pattern]) => pattern.test(item))?.[1] ?? 'receipt-text-outline';
}

/** What remains of an open bill, and the whole amount of a closed one. */
export function getDisplayedAmount({ dueMinor, amountMinor }: Bill): number {
  return dueMinor > 0 ? dueMinor : amountMinor;
}

function useStatusText({ status, closedAt, overdueDayCount, dueDate }: Bill): string {
  const { t } = useTranslation();
  const { formatDayInSentence } = useFormat();
  if (status === 'paid' && closedAt)
    return t('bills.paidOn', { day: formatDayInSentence(closedAt) });
  if (status !== 'unpaid') return t(`bills.statuses.${status}`);
  if (overdueDayCount > 0) return t('bills.overdueDays', { count: overdueDayCount });
  return t('bills.dueOn', { day: formatDayInSentence(parseISO(dueDate)) });
}

function getStatusColor({
  status,
  overdueDayCount,
}: Bill): 'info' | 'error' | 'warning' | undefined {
  if (status === 'processing') return 'info';
  if (status === 'failed') return 'error';
  return overdueDayCount > 0 ? 'warning' : undefined;
}

interface BillRowProps {
  bill: Bill;
  title: string;
  subtitle: string;
  onPress: () => void;
}

function BillRow({
  bill,
  title,
  subtitle,
  onPress,
  children,
}: PropsWithChildren<BillRowProps>): ReactElement {
  const statusColor = getStatusColor(bill);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconBox name={getBillIcon(bill)} tone={bill.status === 'void' ? 'neutral' : 'info'} />
      <Column fill gap={2}>
        <Row wrap justify="space-between" style={styles.line}>
          <Text variant="bodyStrong">{title}</Text>
          <Amount amountMinor={getDisplayedAmount(bill)} />
        </Row>
        <Row wrap justify="space-between" style={styles.line}>
          <Text variant="caption">{subtitle}</Text>
          <Text variant={statusColor ? 'captionStrong' : 'caption'} color={statusColor}>
            {useStatusText(bill)}
          </Text>
        </Row>
        {children}
      </Column>
    </Touchable>
  );
}

/** For a list of one residence's bills, which needs no address. */
export function ItemBillRow({
  bill,
  onPress,
}: Pick<BillRowProps, 'bill' | 'onPress'>): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  return (
    <BillRow
      bill={bill}
      title={bill.item}
      subtitle={bill.period === null ? t('bills.order') : formatPeriod(bill.period, language)}
      onPress={onPress}
    />
  );
}

export function AddressedBillRow(
  props: PropsWithChildren<{ bill: AddressedBill; onPress: () => void }>,
): ReactElement {
  const { t } = useTranslation();
  const { language, formatAddress } = useFormat();
  const { address } = props.bill;
  return (
    <BillRow
      {...props}
      title={address ? formatAddress(address) : t('bills.order')}
      subtitle={formatBillTitle(props.bill, language)}
    />
  );
}

/** The total due, for Home. */
export function DueTotalRow({ summary }: { summary: BillSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatDayInSentence } = useFormat();
  const { dueMinor, billCount, overdueCount, earliestDueDate } = summary;
  const deadline =
    earliestDueDate && overdueCount === 0
      ? t('bills.dueOn', { day: formatDayInSentence(parseISO(earliestDueDate)) })
      : t('bills.overdueCount', { count: overdueCount });

  return (
    <ListRow
      title={t('bills.amountToPay', { amount: formatMoney(dueMinor) })}
      subtitle={`${t('bills.billCount', { count: billCount })} · ${deadline}`}
      trailing={
        <Button
          isCompact
          tone="primary"
          label={t('bills.goPay')}
          onPress={() => router.push('/bills')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: 16,
    paddingVertical: 13,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  line: { columnGap: 8 },
});
