import { reportAs } from '@homeward/contracts/common';
import {
  MAX_TICKET_PHOTO_COUNT,
  newTicketSchema,
  type TicketKind,
} from '@homeward/contracts/tickets';
import { isFuture } from 'date-fns/isFuture';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useRequestId } from '../../api/use-request-id';
import { type Form, useForm } from '../../ui/form/use-form';
import { useToast } from '../../ui/toast';
import { createPhotosSchema } from '../photos/photo-source';
import type { PhotoUploads } from '../photos/use-photo-uploads';
import { useCreateTicket } from './queries';

/** The fields that a new ticket and a reply share. */
export const messageFormSchema = z.object({
  text: newTicketSchema.shape.text,
  photos: createPhotosSchema(MAX_TICKET_PHOTO_COUNT),
});

const ticketFormSchema = messageFormSchema.extend({
  kind: newTicketSchema.shape.kind,
  category: z.string().pipe(newTicketSchema.shape.category),
  preferredAt: z
    .string()
    .refine((time) => time === '' || isFuture(time), reportAs('timeInPast'))
    .transform((time) => time || null),
  isAnonymous: z.boolean(),
});

export function useTicketForm(
  kind: TicketKind,
  uploads: PhotoUploads,
): Form<z.input<typeof ticketFormSchema>> {
  const { t } = useTranslation();
  const showToast = useToast();
  const requestId = useRequestId();
  const createTicket = useCreateTicket();

  return useForm({
    schema: ticketFormSchema,
    initialValues: {
      kind,
      category: '',
      text: '',
      photos: [],
      preferredAt: '',
      isAnonymous: false,
    },
    async onSubmit({ photos, ...ticket }) {
      const { id } = await uploads.submitWithPhotos(photos, (photoIds) =>
        createTicket.mutateAsync({ ...ticket, photoIds, requestId }),
      );
      showToast({ title: t('tickets.form.submitted') });
      router.replace(`/tickets/${id}`);
    },
  });
}
