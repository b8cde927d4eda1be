import { tileSettingsSchema } from '@homeward/contracts/map-editor';
import type { MapTiles } from '@homeward/contracts/maps';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { SingleChoiceField } from '../../ui/form/chip-fields';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { Intro } from '../../ui/intro';
import { ButtonRow, ScrollContent } from '../../ui/screen';

const EXAMPLE_URL_TEMPLATE = 'https://tiles.example.com/{z}/{x}/{y}.png';

interface TileSettingsFormProps {
  tiles: MapTiles | null;
  onChange: (tiles: MapTiles | null) => void;
  onCancel: () => void;
}

export function TileSettingsForm({
  tiles,
  onChange,
  onCancel,
}: TileSettingsFormProps): ReactElement {
  const { t } = useTranslation();
  const { fields, submitForm } = useForm({
    schema: tileSettingsSchema,
    initialValues: tiles ?? { urlTemplate: '', datum: 'gcj02', attribution: '' },
    onSubmit: (settings) => Promise.resolve(onChange(settings)),
  });

  return (
    <ScrollContent>
      <Intro title={t('mapEditor.tiles.title')} message={t('mapEditor.tiles.message')} />
      <TextField
        field={fields.urlTemplate}
        label={t('mapEditor.tiles.urlTemplate')}
        placeholder={EXAMPLE_URL_TEMPLATE}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SingleChoiceField
        field={fields.datum}
        label={t('mapEditor.tiles.datum')}
        options={[
          { value: 'gcj02', label: 'GCJ-02' },
          { value: 'wgs84', label: 'WGS-84' },
        ]}
      />
      <TextField field={fields.attribution} label={t('mapEditor.tiles.attribution')} />
      <ButtonRow>
        <Button tone="neutral" label={t('common.cancel')} onPress={onCancel} />
        <Button fill label={t('common.done')} onPress={submitForm} />
      </ButtonRow>
      {tiles && (
        <Button tone="error" label={t('mapEditor.tiles.remove')} onPress={() => onChange(null)} />
      )}
    </ScrollContent>
  );
}
