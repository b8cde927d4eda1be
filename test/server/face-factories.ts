import sharp from 'sharp';

/** The fake recognizer sees one person per color, and no face in gray. */
export function buildPortrait(color: string) {
  const image = { width: 60, height: 80, channels: 3, background: color } as const;
  return sharp({ create: image }).jpeg().toBuffer();
}

export async function uploadPortrait(user, color = 'teal'): Promise<string> {
  return (await user.uploadFile('/photos', await buildPortrait(color))).body.id;
}

export async function getFaceEnrollment(resident) {
  return (await resident.get(`${resident.path}/face-enrollment`)).body;
}

export async function submitFacePhoto(resident, color?: string) {
  const photoId = await uploadPortrait(resident, color);
  const response = await resident.put(`${resident.path}/face-photo`, {
    photoId,
    consenter: 'self',
  });
  const { photos } = await getFaceEnrollment(resident);
  return { id: photos[0]?.id, photoId, response };
}

export function reviewFacePhoto(compound, staff, { id }, decision = { decision: 'approve' }) {
  return staff.post(`${compound.path}/face-reviews/${id}/decision`, decision);
}

export async function enrollFace(compound, resident, staff) {
  const facePhoto = await submitFacePhoto(resident);
  await reviewFacePhoto(compound, staff, facePhoto);
  return facePhoto;
}
