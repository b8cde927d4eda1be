import {
  ADDRESS,
  buildBinding,
  buildStaffBinding,
  generateId,
  TIMESTAMP,
} from '@homeward/test/app/builders';
import { advanceTime, createPhone, tapControl } from '@homeward/test/app/phone';
import { buildErrorResponse } from '@homeward/test/app/stub-api';
import { screen } from '@testing-library/react-native';

const PHOTO_ID = generateId();
const MATCH = { entryId: generateId(), photoId: PHOTO_ID, name: 'Test Suspect', note: 'Fraud' };

describe('a resident', () => {
  const SUBMISSION_ROUTE = 'PUT /bindings/:id/face-photo';

  function buildEnrollment(photoStatuses: string[], doorStatus = 'unavailable') {
    return {
      photos: photoStatuses.map((status) => ({
        id: generateId(),
        status,
        rejectionReason: 'unclear',
        consentedAt: TIMESTAMP,
      })),
      doors: [{ id: generateId(), name: 'South gate', kind: 'gate', status: doorStatus }],
    };
  }

  async function openFaceEntry(enrollment = buildEnrollment([])) {
    const binding = buildBinding({ hasFaceTerminal: true });
    const phone = createPhone({ bindings: [binding] });
    phone.api.stubRoute('GET /bindings/:id/face-enrollment', enrollment);
    phone.api.stubRoute('POST /photos', { id: PHOTO_ID });
    phone.api.stubRoute(SUBMISSION_ROUTE);
    await phone.launchApp(`/face-entry/${binding.id}`);
    return phone;
  }

  async function submitPhotoAsGuardian() {
    await tapControl('Set up face entry');
    await tapControl(/I agree/, 'checkbox');
    await tapControl(/I am the guardian/, 'checkbox');
    await tapControl('Agree and take photo');
    await tapControl('Take photo');
    await tapControl('Send for approval');
    await advanceTime(500);
  }

  it('cannot open the camera without consent', async () => {
    await openFaceEntry();
    await tapControl('Set up face entry');

    await tapControl('Agree and take photo');

    expect(await screen.findByText('Face entry needs your consent')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
  });

  it("submits a photo with a guardian's consent", async () => {
    const { api } = await openFaceEntry();

    await submitPhotoAsGuardian();

    expect(api.getRequests(SUBMISSION_ROUTE)).toMatchObject([
      { body: { photoId: PHOTO_ID, consenter: 'guardian' } },
    ]);
  });

  it('keeps no copy of a submitted photo on the phone', async () => {
    const { localFiles } = await openFaceEntry();

    await submitPhotoAsGuardian();

    expect(localFiles.deleteFile).toHaveBeenCalledWith('file:///cache/face.jpg');
  });

  it.each([
    ['faceTooSmall', /Move closer/, 0],
    ['faceCheckUnavailable', /Send it again/, 1],
  ])('gets advice after %s', async (errorCode, expectedAdvice, expectedSendButtonCount) => {
    const { api } = await openFaceEntry();
    api.stubRoute(SUBMISSION_ROUTE, buildErrorResponse(errorCode));

    await submitPhotoAsGuardian();

    expect(screen.getByText(expectedAdvice)).toBeOnTheScreen();
    expect(screen.queryAllByText('Send for approval')).toHaveLength(expectedSendButtonCount);
  });

  it.each([
    ['Waiting for approval', ['pending'], 'unavailable'],
    ['New photo in review', ['pending', 'approved'], 'enrolled'],
    ['Face entry is on', ['approved'], 'enrolled'],
    ['Please replace your photo', ['approved'], 'refused'],
    ['Not working right now', ['approved'], 'unavailable'],
    ['The photo isn’t clear. Please take another.', ['rejected'], 'unavailable'],
  ])('sees "%s" for photos %j at a door that is %s', async (text, photoStatuses, doorStatus) => {
    await openFaceEntry(buildEnrollment(photoStatuses, doorStatus));

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });
});

describe('staff', () => {
  let phone;

  beforeEach(() => {
    phone = createPhone({ bindings: [buildStaffBinding('admin')] });
  });

  async function openReview(blockListMatch = null) {
    const id = generateId();
    phone.api.stubRoute(`GET /compounds/:id/face-reviews/${id}`, {
      id,
      role: 'owner',
      displayName: 'Test Resident',
      phoneNumber: '+8613800000001',
      address: ADDRESS,
      createdAt: TIMESTAMP,
      blockListMatch,
    });
    await phone.launchApp(`/face-reviews/${id}`);
  }

  it('see a block-list match beside the submitted photo', async () => {
    await openReview(MATCH);

    expect(await screen.findByText(/Resembles “Test Suspect”/)).toBeOnTheScreen();
    expect(screen.getByLabelText('On the list')).toBeOnTheScreen();
  });

  it('decline a photo with a reason', async () => {
    const route = 'POST /compounds/:id/face-reviews/:id/decision';
    phone.api.stubRoute(route);
    await openReview();

    await tapControl('Decline');
    await tapControl(/doesn’t show this resident/, 'radio');
    await tapControl('Decline photo');

    expect(phone.api.getRequests(route)[0].body).toEqual({
      decision: 'reject',
      reason: 'wrongPerson',
    });
  });
});
