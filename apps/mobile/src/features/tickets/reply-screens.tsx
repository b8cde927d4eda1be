import {
  MAX_TICKET_PHOTO_COUNT,
  MAX_TICKET_TEXT_LENGTH,
  type TicketDetail,
  type TicketReply,
} from '@homeward/contracts/tickets';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Mutation } from '../../api/query-types';
import { useRequestId } from '../../api/use-request-id';
import { Card } from '../../ui/card';
import { FormScreen } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { navigateBack } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast';
import { PhotoField } from '../photos/photo-field';
import { usePhotoUploads } from '../photos/use-photo-uploads';
import { useOwnTicket, useReplyAsResident } from './queries';
import { useReplyAsStaff, useStaffTicket } from './staff-queries';
import { TicketHeading } from './ticket-heading';
import { messageFormSchema } from './use-ticket-form';

interface ReplyFormProps {
  ticket: TicketDetail | undefined;
  sendReply: Mutation<TicketReply>;
  hint?: string;
}

function getLatestText({ text, updates }: TicketDetail): string {
  return updates.filter((update) => update.type === 'reply').at(-1)?.text ?? text;
}

function ReplyForm({ ticket, sendReply, hint }: ReplyFormProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const requestId = useRequestId();
  const uploads = usePhotoUploads();
  const form = useForm({
    schema: messageFormSchema,
    initialValues: { text: '', photos: [] },
    async onSubmit({ text, photos }) {
      await uploads.submitWithPhotos(photos, (photoIds) =>
        sendReply.mutateAsync({ text, photoIds, requestId }),
      );
      showToast({ title: t('tickets.reply.sent') });
      navigateBack();
    },
  });

  return (
    <FormScreen
      title={t('tickets.reply.action')}
      form={form}
      submitLabel={t('tickets.reply.submit')}
    >
      {ticket && (
        <Card>
          <TicketHeading ticket={ticket} />
          <Text color="onSurfaceVariant" numberOfLines={3}>
            {getLatestText(ticket)}
          </Text>
        </Card>
      )}
      <TextField
        multiline
        field={form.fields.text}
        label={t('tickets.reply.label')}
        hint={hint}
        maxCodePointCount={MAX_TICKET_TEXT_LENGTH}
      />
      <PhotoField
        field={form.fields.photos}
        label={t('tickets.form.photos')}
        uploads={uploads}
        maxCount={MAX_TICKET_PHOTO_COUNT}
      />
    </FormScreen>
  );
}

export function ResidentReplyScreen(): ReactElement {
  const { t } = useTranslation();
  const { ticketId } = useLocalSearchParams<{ ticketId: string }>();
  const ticket = useOwnTicket(ticketId).data;

  return (
    <ReplyForm
      ticket={ticket}
      sendReply={useReplyAsResident(ticketId)}
      hint={ticket?.isAnonymous ? t('tickets.form.anonymousReminder') : undefined}
    />
  );
}

export function StaffReplyScreen(): ReactElement {
  const { ticketId } = useLocalSearchParams<{ ticketId: string }>();
  return <ReplyForm ticket={useStaffTicket(ticketId).data} sendReply={useReplyAsStaff(ticketId)} />;
}
