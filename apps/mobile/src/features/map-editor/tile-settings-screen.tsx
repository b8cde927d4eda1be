import { tileSettingsSchema } from '@homeward/contracts/map-editor';
import type { MapTiles } from '@homeward/contracts/maps';
import { usePreventRemove } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { SingleChoiceField } from '../../ui/form/chip-fields';
import { FormScrollContent } from '../../ui/form/form-scroll-content';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { ButtonRow, Screen } from '../../ui/screen';
import { BackHeader } from '../../ui/screen-header';
import { StateView } from '../../ui/state-view';

const EXAMPLE_URL_TEMPLATE = 'https://tiles.example.com/{z}/{x}/{y}.png';

interface TileSettingsScreenProps {
  tiles: MapTiles | null;
  onChange: (tiles: MapTiles | null) => void;
  onCancel: () => void;
}

export function TileSettingsScreen({
  tiles,
  onChange,
  onCancel,
}: TileSettingsScreenProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    schema: tileSettingsSchema,
    initialValues: tiles ?? { urlTemplate: '', datum: 'gcj02', attribution: '' },
    onSubmit: (settings) => Promise.resolve(onChange(settings)),
  });

  // The screen shares the editor's route, so Back must return to the map instead of leaving it.
  usePreventRemove(true, onCancel);
  const { fields } = form;

  const footer = (
    <ButtonRow>
      {tiles && (
        <Button tone="error" label={t('mapEditor.tiles.remove')} onPress={() => onChange(null)} />
      )}
      <Button fill label={t('common.done')} onPress={form.submitForm} />
    </ButtonRow>
  );

  return (
    <Screen
      header={<BackHeader title={t('mapEditor.tiles.title')} onBack={onCancel} />}
      footer={footer}
    >
      <FormScrollContent form={form}>
        <StateView
          isCompact
          icon="layers-outline"
          title={t('mapEditor.tiles.introTitle')}
          message={t('mapEditor.tiles.message')}
        />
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
      </FormScrollContent>
    </Screen>
  );
}
