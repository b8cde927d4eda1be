import type { Binding } from '@homeward/contracts/bindings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { useDescribeBinding } from '../bindings/binding-labels';
import { useBindings } from '../bindings/queries';
import { OwnFacePhotoCard } from '../faces/own-face-photo-card';

function FacePhotos({ bindings }: { bindings: Binding[] }): ReactElement {
  const { t } = useTranslation();
  const describeBinding = useDescribeBinding();

  if (bindings.length === 0) {
    return (
      <StateView
        icon="face-recognition"
        title={t('faces.empty.title')}
        message={t('faces.empty.message')}
      >
        <Button
          tone="primary"
          label={t('privacy.title')}
          onPress={() => router.push('/privacy-policy')}
        />
      </StateView>
    );
  }
  return (
    <>
      {bindings.map((binding) => (
        <OwnFacePhotoCard
          key={binding.id}
          bindingId={binding.id}
          title={`${binding.compound.name} · ${describeBinding(binding)}`}
        />
      ))}
      <Banner tone="info" icon="shield-lock-outline" message={t('faces.consent.explanation')} />
    </>
  );
}

export function FacePhotoListScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('faces.photo')}>
      <QueryContent query={useBindings()}>
        {(bindings) => <FacePhotos bindings={bindings.filter((binding) => binding.hasFacePhoto)} />}
      </QueryContent>
    </Screen>
  );
}
