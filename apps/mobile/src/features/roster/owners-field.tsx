import { personNameSchema, phoneNumberSchema } from '@homeward/contracts/accounts';
import { validationCodeSchema } from '@homeward/contracts/common';
import { MAX_OWNER_COUNT } from '@homeward/contracts/roster';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { allowEmpty } from '../../ui/form/optional-field';
import { PhoneNumberField } from '../../ui/form/phone-number-box';
import { TextField } from '../../ui/form/text-field';
import type { Field } from '../../ui/form/use-form';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

export const ownerFormSchema = z.object({
  name: personNameSchema,
  phoneNumber: allowEmpty(phoneNumberSchema).transform((phoneNumber) => phoneNumber ?? null),
});
type OwnerValues = z.input<typeof ownerFormSchema>;

export const EMPTY_OWNER: OwnerValues = { name: '', phoneNumber: '' };

interface OwnerCardProps {
  owner: OwnerValues;
  number: number;
  showsErrors: boolean;
  onChange: (owner: OwnerValues) => void;
  onRemove: () => void;
}

function OwnerCard({
  owner,
  number,
  showsErrors,
  onChange,
  onRemove,
}: OwnerCardProps): ReactElement {
  const { t } = useTranslation();

  function createField(name: keyof OwnerValues): Field<string> {
    const [issue] = ownerFormSchema.shape[name].safeParse(owner[name]).error?.issues ?? [];
    const code = validationCodeSchema.safeParse(issue?.message).data;
    return {
      value: owner[name],
      error: showsErrors && code ? t(`validation.${code}`) : undefined,
      onChange: (value) => onChange({ ...owner, [name]: value }),
    };
  }

  return (
    <Card>
      <Column gap={8}>
        <Row justify="space-between">
          <Text variant="title">{t('roster.owners.numbered', { number })}</Text>
          <IconButton
            icon="close"
            label={t('roster.owners.remove', { number })}
            onPress={onRemove}
          />
        </Row>
        <TextField field={createField('name')} label={t('roster.owners.name')} />
        <PhoneNumberField field={createField('phoneNumber')} hint={t('roster.owners.phoneHint')} />
      </Column>
    </Card>
  );
}

export function OwnersField({
  field: { value: owners, error, onChange },
}: {
  field: Field<OwnerValues[]>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {owners.map((owner, ownerIndex) => (
        <OwnerCard
          key={ownerIndex}
          owner={owner}
          number={ownerIndex + 1}
          showsErrors={error !== undefined}
          onChange={(changedOwner) =>
            onChange(owners.map((other, index) => (index === ownerIndex ? changedOwner : other)))
          }
          onRemove={() => onChange(owners.filter((_, index) => index !== ownerIndex))}
        />
      ))}
      {owners.length < MAX_OWNER_COUNT && (
        <Button
          tone="primary"
          icon="plus"
          label={t('roster.owners.add')}
          onPress={() => onChange([...owners, EMPTY_OWNER])}
        />
      )}
    </>
  );
}
