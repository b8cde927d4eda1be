import {
  ADDRESS,
  buildBinding,
  buildStaffBinding,
  generateId,
  TIMESTAMP,
} from '@homeward/test/app/builders';
import { advanceTime, createPhone, fillField, tapControl } from '@homeward/test/app/phone';
import { buildErrorResponse, buildPage } from '@homeward/test/app/stub-api';
import { fireEvent, screen } from '@testing-library/react-native';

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

  it('dismiss an alert after a confirmation', async () => {
    const alert = {
      id: generateId(),
      doorName: 'South gate',
      match: MATCH,
      createdAt: TIMESTAMP,
      verdict: null,
      reviewerName: null,
    };
    const alertRoute = `/compounds/:id/face-alerts/${alert.id}`;
    phone.api.stubRoute(`GET ${alertRoute}`, alert);
    phone.api.stubRoute(`POST ${alertRoute}/review`, ({ body }) => void Object.assign(alert, body));
    await phone.launchApp(`/face-alerts/${alert.id}`);

    await tapControl('Someone else');
    await tapControl('Dismiss and delete');

    expect(await screen.findByText('The snapshot has been deleted.')).toBeOnTheScreen();
  });

  it('turn on snapshot matching', async () => {
    const route = '/compounds/:id/snapshot-matching';
    phone.api.stubRoute(`GET ${route}`, { matchesSnapshots: false });
    phone.api.stubRoute(`PUT ${route}`);
    await phone.launchApp('/face-alerts');

    await fireEvent(await screen.findByLabelText('Check gate unit snapshots'), 'valueChange', true);
    await advanceTime(500);

    expect(phone.api.getRequests(`PUT ${route}`)[0].body).toEqual({ matchesSnapshots: true });
  });

  it('learn what to do about a terminal that ignores its settings', async () => {
    const terminal = { id: generateId(), doorName: 'South gate', status: 'remoteCheckIgnored' };
    phone.api.stubRoute('GET /compounds/:id/face-terminals', buildPage([terminal]));

    await phone.launchApp('/face-terminals');

    expect(await screen.findByText(/Ask your installer/)).toBeOnTheScreen();
  });

  describe('who block a person by photo alone', () => {
    beforeEach(async () => {
      phone.api.stubRoute('POST /photos', { id: PHOTO_ID });
      phone.api.stubRoute('POST /compounds/:id/block-list', { id: generateId() });
      await phone.launchApp('/people/block?name=Test');
      await tapControl('Add photo');
      await tapControl(/Choose from library/);
      await advanceTime(500);
    });

    it('are told that it can only alert the guards', () => {
      expect(screen.getByText('A photo alone can only alert the guards')).toBeOnTheScreen();
    });

    it('save the entry with the uploaded photo', async () => {
      await fillField('Reason', 'Fraud');

      await tapControl('Block a person');

      const [{ body }] = phone.api.getRequests('POST /compounds/:id/block-list');
      expect(body).toEqual({ name: 'Test', note: 'Fraud', photoId: PHOTO_ID });
    });
  });
});
