import type { Binding } from '@homeward/contracts/bindings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Section } from '../../ui/card';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { useDescribeBinding } from '../bindings/binding-labels';
import { useBindings } from '../bindings/queries';
import { canUseFaceEntry, FaceEntryLink } from '../faces/face-entry-link';
import { OwnFacePhotoCard } from '../faces/own-face-photo-card';

function BindingFacePhoto({ binding }: { binding: Binding }): ReactElement {
  const describeBinding = useDescribeBinding();
  const title = `${binding.compound.name} · ${describeBinding(binding)}`;
  const link = <FaceEntryLink binding={binding} />;

  if (!binding.hasFacePhoto) return <Section title={title}>{link}</Section>;
  return (
    <>
      <OwnFacePhotoCard bindingId={binding.id} title={title} />
      {link}
    </>
  );
}

function FacePhotos({ bindings }: { bindings: Binding[] }): ReactElement {
  const { t } = useTranslation();
  const hasPhotos = bindings.some((binding) => binding.hasFacePhoto);
  const listedBindings = bindings.filter(
    (binding) => binding.hasFacePhoto || canUseFaceEntry(binding),
  );

  return (
    <>
      {!hasPhotos && (
        <StateView
          isCompact={listedBindings.length > 0}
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
      )}
      {listedBindings.map((binding) => (
        <BindingFacePhoto key={binding.id} binding={binding} />
      ))}
      {hasPhotos && (
        <Banner tone="info" icon="shield-lock-outline" message={t('faces.consent.explanation')} />
      )}
    </>
  );
}

export function FacePhotoListScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('faces.photo')}>
      <QueryContent query={useBindings()}>
        {(bindings) => <FacePhotos bindings={bindings} />}
      </QueryContent>
    </Screen>
  );
}
