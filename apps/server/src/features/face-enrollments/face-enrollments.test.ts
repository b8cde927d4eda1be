import { runConcurrently } from '@homeward/test/repetition';
import { blockPerson } from '@homeward/test/server/credential-factories';
import { findTablesContaining } from '@homeward/test/server/data-scan';
import {
  createCompound,
  createResident,
  createStaff,
  createUser,
  listAuditActions,
} from '@homeward/test/server/factories';
import {
  enrollFace,
  getFaceEnrollment,
  reviewFacePhoto,
  submitFacePhoto,
  uploadPortrait,
} from '@homeward/test/server/face-factories';
import { startTestServer } from '@homeward/test/server/test-server';

const REJECTION = { decision: 'reject', reason: 'unclear' };

const server = await startTestServer();
let compound;
let owner;
let admin;

beforeEach(async () => {
  compound = await createCompound(server, { requiresFace: true });
  owner = await createResident(compound);
  admin = await createStaff(compound);
});

async function listPhotoStatuses(resident = owner) {
  return (await getFaceEnrollment(resident)).photos.map((photo) => photo.status);
}

async function applyWithPhoto(color: string) {
  const user = await createUser(server);
  const photoId = await uploadPortrait(user, color);
  const { body } = await user.post('/bindings', {
    unitId: compound.unitId,
    roomNumber: '801',
    role: 'owner',
    faceVerification: { method: 'photo', photoId, consenter: 'self' },
  });
  return { ...user, ...body, path: `/bindings/${body.id}` };
}

describe('the enrollment check', () => {
  it('refuses a photo with advice', async () => {
    const { response } = await submitFacePhoto(owner, 'gray');

    expect([response.body.code, await listPhotoStatuses()]).toEqual(['faceNotFound', []]);
  });

  it("applies to an applicant's photo", async () => {
    expect((await applyWithPhoto('gray')).code).toBe('faceNotFound');
  });

  it("does not read another user's upload", async () => {
    const submission = { photoId: await uploadPortrait(admin, 'gray'), consenter: 'self' };

    const response = await owner.put(`${owner.path}/face-photo`, submission);

    expect(response.body.code).toBe('photoInvalid');
  });

  it('reports a recognizer that fails', async () => {
    const { faceRecognizer } = server.context;
    import.meta.jest.spyOn(faceRecognizer, 'detectFaces').mockRejectedValueOnce(new Error('Full'));

    expect((await submitFacePhoto(owner)).response.body.code).toBe('faceCheckUnavailable');
  });
});

it("approves an applicant's photo with the application", async () => {
  const applicant = await applyWithPhoto('teal');

  await admin.post(`${compound.path}/applications/${applicant.id}/approve`, {});

  expect(await listPhotoStatuses(applicant)).toEqual(['approved']);
});

it('keeps the approved photo when its replacement is rejected', async () => {
  await enrollFace(compound, owner, admin);

  await reviewFacePhoto(compound, admin, await submitFacePhoto(owner), REJECTION);

  expect((await getFaceEnrollment(owner)).photos).toMatchObject([
    { status: 'rejected', rejectionReason: 'unclear' },
    { status: 'approved' },
  ]);
});

it('does not approve a photo that replaced the one that staff saw', async () => {
  const viewedPhoto = await submitFacePhoto(owner);
  await submitFacePhoto(owner, 'red');

  const response = await reviewFacePhoto(compound, admin, viewedPhoto);

  expect([response.status, await listPhotoStatuses()]).toEqual([404, ['pending']]);
});

it('keeps one pending photo under concurrent submissions', async () => {
  const submissions = await runConcurrently(3, () => submitFacePhoto(owner));

  expect(submissions.map(({ response }) => response.status)).toEqual([204, 204, 204]);
  expect(await listPhotoStatuses()).toEqual(['pending']);
});

it('records one of several concurrent decisions', async () => {
  const facePhoto = await submitFacePhoto(owner);

  await runConcurrently(3, () => reviewFacePhoto(compound, admin, facePhoto));

  expect(await listAuditActions(compound)).toEqual(['facePhotoApproved']);
});

it.each([
  ['withdrawal', () => owner.delete(`${owner.path}/face-photo`)],
  ['rejection', (facePhoto) => reviewFacePhoto(compound, admin, facePhoto, REJECTION)],
  ['replacement', () => submitFacePhoto(owner)],
])('deletes the photo and its embedding on %s', async (_cause, discardPhoto) => {
  const facePhoto = await submitFacePhoto(owner);
  expect(await findTablesContaining(server, facePhoto.photoId)).toContain('face_embeddings');

  await discardPhoto(facePhoto);
  await server.runDueJobs();

  expect(await findTablesContaining(server, facePhoto.photoId)).toEqual([]);
});

it('audits a view by staff', async () => {
  const { id } = await submitFacePhoto(owner);

  await admin.get(`${compound.path}/face-photos/${id}`);

  expect(await listAuditActions(compound)).toEqual(['facePhotoViewed']);
});

it("gives an owner none of a family member's face data", async () => {
  const member = await createResident(compound, {
    role: 'family',
    ownerBindingId: owner.bindingId,
  });
  const { id } = await submitFacePhoto(member);
  const paths = [
    `${member.path}/face-photo`,
    `${member.path}/face-enrollment`,
    `${compound.path}/face-photos/${id}`,
    `${compound.path}/face-reviews/${id}`,
    `${compound.path}/face-reviews`,
  ];

  const responses = await Promise.all(paths.map(owner.get));

  expect(responses.map(({ status }) => status)).toEqual(paths.map(() => 403));
});

it("hides a photo from another compound's staff", async () => {
  const { id } = await submitFacePhoto(owner);
  const otherCompound = await createCompound(server);
  const otherAdmin = await createStaff(otherCompound);

  expect((await otherAdmin.get(`${otherCompound.path}/face-photos/${id}`)).status).toBe(404);
});

describe.each([
  ['applications', applyWithPhoto],
  ['face-reviews', (color) => submitFacePhoto(owner, color)],
])('the block-list warning in %s', (listName, submitPhoto) => {
  it.each([
    ['a matching entry', 'red', undefined, expect.objectContaining({ name: '测试人员' })],
    ['no entry of another person', 'blue', undefined, null],
    ['no expired entry', 'red', '2060-01-01', null],
  ])('names %s', async (_description, color, endDate, blockListMatch) => {
    const { id } = await submitPhoto('red');
    await blockPerson(compound, admin, { photoId: await uploadPortrait(admin, color), endDate });

    const list = await admin.get(`${compound.path}/${listName}`);
    const detail = await admin.get(`${compound.path}/${listName}/${id}`);

    expect([...list.body.items, detail.body]).toMatchObject([
      { blockListMatch },
      { blockListMatch },
    ]);
  });
});
