import { reportAs } from '@homeward/contracts/common';
import { type Coordinates, coordinatesSchema } from '@homeward/contracts/maps';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormScreen } from '../../ui/form/form-screen';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { StateView } from '../../ui/state-view';
import { useOwnPosition } from '../maps/own-position';
import { OwnPositionButton } from './own-position-button';

const EXAMPLE_COORDINATES = '120.10, 30.28';

function parseCoordinates(text: string): Coordinates | undefined {
  const [longitude, latitude] = text.match(/-?\d+(\.\d+)?/g)?.map(Number) ?? [];
  return coordinatesSchema.safeParse({ longitude, latitude }).data;
}

const startPointSchema = z.object({
  center: z
    .string()
    .transform(parseCoordinates)
    .pipe(z.object(coordinatesSchema.shape, reportAs('invalidCoordinates'))),
});

/** A map without geometry has no viewport, so the editor first asks for a center. */
export function StartPointScreen({
  onSelect,
}: {
  onSelect: (center: Coordinates) => void;
}): ReactElement {
  const { t } = useTranslation();
  const ownPosition = useOwnPosition();
  const form = useForm({
    schema: startPointSchema,
    initialValues: { center: '' },
    onSubmit: ({ center }) => Promise.resolve(onSelect(center)),
  });

  return (
    <FormScreen title={t('mapEditor.title')} form={form} submitLabel={t('mapEditor.start.confirm')}>
      <StateView
        isCompact
        icon="map-marker-radius-outline"
        title={t('mapEditor.start.title')}
        message={t('mapEditor.start.message')}
      />
      <OwnPositionButton
        label={t('mapEditor.start.useOwnPosition')}
        ownPosition={ownPosition}
        onPress={onSelect}
      />
      <TextField
        field={form.fields.center}
        label={t('mapEditor.start.coordinates')}
        hint={t('mapEditor.start.coordinatesHint')}
        placeholder={EXAMPLE_COORDINATES}
        keyboardType="numbers-and-punctuation"
      />
    </FormScreen>
  );
}
