import type { Ticket, TicketCategory } from '@homeward/contracts/tickets';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinDetails, useFormat } from '../../i18n/use-format';
import { IconBox, type IconName } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { TicketHeading } from './ticket-heading';

const CATEGORY_ICONS: Record<TicketCategory, IconName> = {
  plumbing: 'pipe-leak',
  electric: 'lightning-bolt-outline',
  publicArea: 'office-building-outline',
  noise: 'volume-high',
  cleanliness: 'broom',
  parking: 'car-outline',
  service: 'face-agent',
  other: 'clipboard-text-outline',
};

export function TicketRow({
  ticket,
  path,
  children,
}: PropsWithChildren<{ ticket: Ticket; path: string }>): ReactElement {
  return (
    <Touchable onPress={() => router.push(path)} style={styles.row}>
      <IconBox
        name={CATEGORY_ICONS[ticket.category]}
        tone={ticket.kind === 'repair' ? 'info' : 'warning'}
      />
      <Column fill gap={4}>
        <TicketHeading ticket={ticket} />
        <Text numberOfLines={2}>{ticket.text}</Text>
        {children}
      </Column>
    </Touchable>
  );
}

export function OwnTicketRow({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const details = [
    formatDateTime(ticket.createdAt),
    ticket.isAnonymous && t('tickets.anonymous'),
    ticket.status === 'done' && t('tickets.rating.prompt'),
  ];

  return (
    <TicketRow ticket={ticket} path={`/tickets/${ticket.id}`}>
      <Text variant="caption">{joinDetails(details)}</Text>
    </TicketRow>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: 16,
    paddingVertical: 14,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
  },
});
