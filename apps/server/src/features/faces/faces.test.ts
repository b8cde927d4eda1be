import {
  createCompound,
  createResident,
  createStaff,
  createUser,
  listAuditActions,
  uploadPhoto,
} from '@homeward/test/server/factories';
import { startTestServer } from '@homeward/test/server/test-server';

const server = await startTestServer();
let compound;
let applicant;
let admin;

beforeEach(async () => {
  compound = await createCompound(server, { requiresFace: true });
  applicant = await createUser(server);
  admin = await createStaff(compound);
});

function submitApplication(faceVerification) {
  return applicant.post('/bindings', {
    unitId: compound.unitId,
    roomNumber: '801',
    role: 'owner',
    faceVerification,
  });
}

async function applyWithPhoto() {
  const photoId = await uploadPhoto(applicant);
  const { body } = await submitApplication({ method: 'photo', photoId, consenter: 'self' });
  return {
    photoId,
    bindingPath: `/bindings/${body.id}`,
    applicationPath: `${compound.path}/applications/${body.id}`,
  };
}

it('requires a verification method where the compound requires a face', async () => {
  expect((await submitApplication(undefined)).body.code).toBe('faceVerificationRequired');
});

it('tells staff when the applicant chose verification in person', async () => {
  await submitApplication({ method: 'inPerson' });

  const response = await admin.get(`${compound.path}/applications`);

  expect(response.body.items).toMatchObject([{ needsInPersonVerification: true }]);
});

it('refuses a photo without consent', async () => {
  const response = await submitApplication({
    method: 'photo',
    photoId: await uploadPhoto(applicant),
  });

  expect(response.body.code).toBe('invalidRequest');
});

it("refuses another user's upload", async () => {
  const photoId = await uploadPhoto(admin);

  const response = await submitApplication({ method: 'photo', photoId, consenter: 'self' });

  expect(response.body.code).toBe('photoInvalid');
});

it('serves the photo to its owner', async () => {
  const { bindingPath } = await applyWithPhoto();

  const response = await applicant.get(`${bindingPath}/face-photo`);

  expect(response.headers).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'no-store',
  });
});

it.each(['bindingPath', 'applicationPath'])(
  'hides the photo at %s from a neighbor',
  async (pathName) => {
    const paths = await applyWithPhoto();
    const neighbor = await createResident(compound);

    expect((await neighbor.get(`${paths[pathName]}/face-photo`)).status).toBe(403);
  },
);

it('audits a view by staff', async () => {
  const { applicationPath } = await applyWithPhoto();

  await admin.get(`${applicationPath}/face-photo`);

  expect(await listAuditActions(compound)).toEqual(['facePhotoViewed']);
});

it.each([
  ['consent is withdrawn', ({ bindingPath }) => applicant.delete(`${bindingPath}/face-photo`)],
  ['the application is withdrawn', ({ bindingPath }) => applicant.delete(bindingPath)],
  [
    'the application is rejected',
    ({ applicationPath }) => admin.post(`${applicationPath}/reject`, { reason: '房号有误' }),
  ],
])('deletes the file when %s', async (_description, endConsent) => {
  const application = await applyWithPhoto();

  await endConsent(application);
  await server.runDueJobs();

  await expect(server.context.fileStorage.readFile(application.photoId)).rejects.toThrow('ENOENT');
});
