import { type Binding, bindingApplicationSchema } from '@homeward/contracts/bindings';
import { selectedIdSchema } from '@homeward/contracts/common';
import type { CompoundDetail } from '@homeward/contracts/compounds';
import type { FaceVerification } from '@homeward/contracts/faces';
import { router } from 'expo-router';
import type { z } from 'zod';
import { usePreference } from '../../services/services';
import { type Form, useForm } from '../../ui/form/use-form';
import { faceFieldsSchema, type FaceFieldValues } from '../faces/face-verification-fields';
import { useUploadFacePhoto } from '../faces/queries';
import { useBindings, useSubmitApplication } from './queries';

const applicationFormSchema = bindingApplicationSchema
  .pick({ roomNumber: true, role: true })
  .extend({ buildingId: selectedIdSchema, unitId: selectedIdSchema })
  .and(faceFieldsSchema);
type ApplicationValues = z.input<typeof applicationFormSchema>;

/** Starts from the rejected application, if there is one, so that the user only corrects it. */
function getInitialValues(
  compound: CompoundDetail,
  rejected: Binding | undefined,
): ApplicationValues {
  const building = compound.buildings.find(({ name }) => name === rejected?.address?.buildingName);
  const unit = building?.units.find(({ name }) => name === rejected?.address?.unitName);
  return {
    buildingId: building?.id ?? '',
    unitId: unit?.id ?? '',
    roomNumber: rejected?.address?.roomNumber ?? '',
    role: rejected?.role === 'tenant' ? 'tenant' : 'owner',
    faceMethod: compound.requiresFace ? 'photo' : 'inPerson',
    facePhotoUri: '',
    hasFaceConsent: false,
    isGuardian: false,
  };
}

export function useApplicationForm(compound: CompoundDetail): Form<ApplicationValues> {
  const [, selectBinding] = usePreference('selectedBindingId');
  const uploadFacePhoto = useUploadFacePhoto();
  const submitApplication = useSubmitApplication();
  const rejected = useBindings().data?.find(
    (binding) => binding.compound.id === compound.id && binding.status === 'rejected',
  );

  async function prepareFaceVerification(values: FaceFieldValues): Promise<FaceVerification> {
    if (values.faceMethod === 'inPerson') return { method: 'inPerson' };
    return { method: 'photo', ...(await uploadFacePhoto(values)) };
  }

  return useForm({
    schema: applicationFormSchema,
    initialValues: getInitialValues(compound, rejected),
    async onSubmit(values) {
      const { unitId, roomNumber, role } = values;
      const faceVerification = await prepareFaceVerification(values);
      const { id } = await submitApplication.mutateAsync({
        unitId,
        roomNumber,
        role,
        faceVerification,
      });
      selectBinding(id);
      router.dismissTo('/');
    },
  });
}
