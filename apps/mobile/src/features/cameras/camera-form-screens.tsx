import { type Camera, cameraUpdateSchema, streamUrlSchema } from '@homeward/contracts/cameras';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsScreenVisible } from '../../services/use-is-screen-visible';
import { ConfirmedButton } from '../../ui/confirmation';
import { FormScreen } from '../../ui/form/form-screen';
import { allowEmpty } from '../../ui/form/optional-field';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { QueryGate } from '../../ui/query-content';
import { navigateBack } from '../../ui/screen-header';
import { StateView } from '../../ui/state-view';
import { createStyles, RADII } from '../../ui/theme';
import { LiveStream } from './live-stream';
import { useCamera, useRemoveCamera, useSaveCamera } from './queries';

const EXAMPLE_STREAM_URL = 'rtsp://admin:password@10.0.0.21/stream';

function CameraPreview({ cameraId }: { cameraId: string }): ReactElement {
  const styles = useStyles();
  const isVisible = useIsScreenVisible();

  return (
    <View style={styles.preview}>
      {isVisible && <LiveStream cameraId={cameraId} contentFit="cover" />}
    </View>
  );
}

function RemoveCameraButton({ cameraId }: { cameraId: string }): ReactElement {
  const { t } = useTranslation();
  const removeCamera = useRemoveCamera(cameraId);
  return (
    <ConfirmedButton
      label={t('common.delete')}
      onConfirm={() =>
        removeCamera.mutateAsync().then(() => router.dismissTo('/console?section=cameras'))
      }
      successMessage={t('common.deleted')}
      confirmation={{
        icon: 'cctv-off',
        title: t('cameras.remove.title'),
        message: t('cameras.remove.message'),
        confirmLabel: t('common.delete'),
      }}
    />
  );
}

/** Saving leads to the live picture, which tests the whole path from the camera to the phone. */
export function CameraFormScreen({ camera }: { camera?: Camera }): ReactElement {
  const { t } = useTranslation();
  const saveCamera = useSaveCamera(camera?.id);
  const form = useForm({
    schema: cameraUpdateSchema.extend({
      streamUrl: camera ? allowEmpty(streamUrlSchema) : streamUrlSchema,
    }),
    initialValues: { name: camera?.name ?? '', streamUrl: '' },
    async onSubmit(values) {
      const { id } = await saveCamera.mutateAsync(values);
      if (camera) navigateBack();
      else router.replace(`/cameras/${id}`);
    },
  });

  return (
    <FormScreen
      title={camera ? t('cameras.edit') : t('cameras.add')}
      form={form}
      submitLabel={t('cameras.saveAndTest')}
      secondaryAction={camera && <RemoveCameraButton cameraId={camera.id} />}
    >
      {camera ? (
        <CameraPreview cameraId={camera.id} />
      ) : (
        <StateView
          isCompact
          icon="cctv"
          title={t('cameras.intro.title')}
          message={t('cameras.intro.message')}
        />
      )}
      <TextField
        field={form.fields.name}
        label={t('cameras.name')}
        placeholder={t('cameras.namePlaceholder')}
      />
      <TextField
        field={form.fields.streamUrl}
        label={t('cameras.streamUrl')}
        hint={
          camera
            ? t('cameras.keepStreamUrlHint', { host: camera.host })
            : t('cameras.streamUrlHint')
        }
        placeholder={EXAMPLE_STREAM_URL}
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
    </FormScreen>
  );
}

export function CameraEditScreen(): ReactElement {
  const { t } = useTranslation();
  const cameraQuery = useCamera(useLocalSearchParams<{ cameraId: string }>().cameraId);
  return (
    <QueryGate title={t('cameras.edit')} query={cameraQuery}>
      {(camera) => <CameraFormScreen camera={camera} />}
    </QueryGate>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: {
    aspectRatio: 16 / 9,
    borderRadius: RADII.card,
    backgroundColor: colors.onAccent,
    overflow: 'hidden',
  },
}));
