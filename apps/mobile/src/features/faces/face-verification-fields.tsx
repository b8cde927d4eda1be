import { reportAs } from '@homeward/contracts/common';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Button } from '../../ui/button';
import { Card, RowGroup, Section } from '../../ui/card';
import { FieldError } from '../../ui/form/field-frame';
import type { FormFields } from '../../ui/form/use-form';
import { IconBox } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { RadioRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { CapturedPhoto, usePhotoCleanup } from './captured-photo';
import { ConsentCheckboxes } from './consent-checkboxes';
import { FaceCapture } from './face-capture';

const THUMBNAIL_SIZE = 88;

export const faceFieldsSchema = z
  .object({
    faceMethod: z.enum(['photo', 'inPerson']),
    facePhotoUri: z.string(),
    hasFaceConsent: z.boolean(),
    isGuardian: z.boolean(),
  })
  .refine((values) => values.faceMethod !== 'photo' || values.facePhotoUri !== '', {
    ...reportAs('facePhotoRequired'),
    path: ['facePhotoUri'],
  })
  .refine((values) => values.faceMethod !== 'photo' || values.hasFaceConsent, {
    ...reportAs('faceConsentRequired'),
    path: ['hasFaceConsent'],
  });
export type FaceFieldValues = z.infer<typeof faceFieldsSchema>;

interface FaceFieldsProps {
  form: FormFields<FaceFieldValues>;
}

function FacePhotoCard({ form }: FaceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const photoField = form.fields.facePhotoUri;

  function handleCapture(photoUri: string): void {
    photoField.onChange(photoUri);
    setIsCameraOpen(false);
  }

  const inPersonButton = (
    <Button
      tone="plain"
      label={t('faces.verification.inPerson')}
      onPress={() => form.fields.faceMethod.onChange('inPerson')}
    />
  );

  return (
    <Card>
      <Row wrap gap={16}>
        {photoField.value ? (
          <CapturedPhoto uri={photoField.value} style={styles.thumbnail} />
        ) : (
          <IconBox name="face-recognition" size={THUMBNAIL_SIZE} />
        )}
        <Button
          isCompact
          tone="primary"
          icon="camera-outline"
          label={photoField.value ? t('faces.capture.retake') : t('faces.capture.open')}
          onPress={() => setIsCameraOpen(true)}
        />
      </Row>
      <FieldError error={photoField.error} />
      <Text variant="caption">{t('faces.consent.explanation')}</Text>
      <ConsentCheckboxes form={form} />
      {isCameraOpen && (
        <FaceCapture
          onCapture={handleCapture}
          onClose={() => setIsCameraOpen(false)}
          alternative={inPersonButton}
        />
      )}
    </Card>
  );
}

export function FaceVerificationFields({ form }: FaceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const methodField = form.fields.faceMethod;
  usePhotoCleanup(form.fields.facePhotoUri.value);

  return (
    <>
      <Section title={t('faces.verification.title')}>
        <RowGroup>
          {faceFieldsSchema.shape.faceMethod.options.map((method) => (
            <RadioRow
              key={method}
              title={t(`faces.verification.${method}`)}
              subtitle={t(`faces.verification.${method}Hint`)}
              isSelected={methodField.value === method}
              onPress={() => methodField.onChange(method)}
            />
          ))}
        </RowGroup>
      </Section>
      {methodField.value === 'photo' && <FacePhotoCard form={form} />}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: 28 },
});
