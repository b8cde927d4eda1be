import { buildStaffBinding, generateId, TIMESTAMP } from '@homeward/test/app/builders';
import { advanceTime, createPhone, fillField, tapControl } from '@homeward/test/app/phone';
import { buildErrorResponse, buildPage, NO_RESPONSE } from '@homeward/test/app/stub-api';
import { fireEvent, screen } from '@testing-library/react-native';

const CREATE_TICKET = 'POST /bindings/:id/tickets';
const TICKET = {
  id: generateId(),
  kind: 'repair',
  category: 'plumbing',
  text: 'The tap drips.',
  status: 'open',
  isAnonymous: false,
  preferredAt: null,
  rating: null,
  createdAt: TIMESTAMP,
  photoIds: [],
  updates: [],
};

function getBodies(phone, route) {
  return phone.api.getRequests(route).map((request) => request.body);
}

describe('the form', () => {
  function acceptRequests(phone) {
    phone.api.stubRoute('POST /photos', () => ({ id: generateId() }));
    phone.api.stubRoute(CREATE_TICKET, { id: TICKET.id });
    phone.api.stubRoute('GET /bindings/:id/tickets/:id', TICKET);
  }

  async function fillForm(path = '/repairs/new') {
    const phone = createPhone();
    acceptRequests(phone);
    await phone.launchApp(path);
    await tapControl('Public area', 'radio');
    await fillField('Description', TICKET.text);
    return phone;
  }

  async function addPhoto(source = /Choose from library/) {
    await tapControl('Add photo');
    await tapControl(source);
    await advanceTime(500);
  }

  async function sendForm() {
    await tapControl('Send');
    await advanceTime(20_000);
  }

  it('sends six photos when the picker returns seven', async () => {
    const phone = await fillForm();
    phone.photoPicker.pickFromLibrary.mockResolvedValue(
      Array.from({ length: 7 }, (_, index) => `file:///cache/${index}.jpg`),
    );

    await addPhoto();
    await sendForm();

    expect(getBodies(phone, CREATE_TICKET)[0].photoIds).toHaveLength(6);
  });

  it('keeps a 501st character, and sends nothing', async () => {
    const phone = await fillForm();
    await fillField('Description', '𠮷'.repeat(501));

    await sendForm();

    expect(screen.getByText('501 / 500')).toBeOnTheScreen();
    expect(getBodies(phone, CREATE_TICKET)).toEqual([]);
  });

  it('shows the progress of an upload', async () => {
    const phone = await fillForm();
    phone.api.stubRoute('POST /photos', NO_RESPONSE);

    await addPhoto();

    expect(screen.getByText('Uploading: 0 of 1 done')).toBeOnTheScreen();
  });

  it.each([
    ['photoInvalid', /can’t use that photo/],
    ['photoTooLarge', /photo is too large/],
  ])('explains the upload error %s', async (code, expectedText) => {
    const phone = await fillForm();
    phone.api.stubRoute('POST /photos', buildErrorResponse(code));

    await addPhoto();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('sends the text and the photo once after a failed upload', async () => {
    const phone = await fillForm();
    phone.api.stubRoute('POST /photos', buildErrorResponse('internalError'));
    await addPhoto();
    await sendForm();

    acceptRequests(phone);
    await sendForm();

    expect(getBodies(phone, CREATE_TICKET)).toMatchObject([
      { text: TICKET.text, photoIds: [expect.any(String)] },
    ]);
  });

  it('repeats the same request after a submission timed out', async () => {
    const phone = await fillForm();
    phone.api.stubRoute(CREATE_TICKET, NO_RESPONSE);
    await addPhoto();
    await sendForm();

    acceptRequests(phone);
    await sendForm();

    const [firstBody, secondBody] = getBodies(phone, CREATE_TICKET);
    expect(firstBody.photoIds).toHaveLength(1);
    expect(secondBody).toEqual(firstBody);
  });

  it('offers the library and Settings when the camera is denied', async () => {
    const phone = createPhone();
    Object.assign(phone.permissions.camera, { status: 'undetermined', promptAnswer: 'denied' });
    await phone.launchApp('/repairs/new');

    await addPhoto(/Take a photo/);

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
    expect(phone.photoPicker.takePhoto).not.toHaveBeenCalled();
  });

  it('deletes the local photo after the ticket is sent', async () => {
    const phone = await fillForm();
    await addPhoto(/Take a photo/);

    await sendForm();

    expect(phone.localFiles.deleteFile).toHaveBeenCalledWith('file:///cache/camera.jpg');
  });

  it('sends an anonymous suggestion', async () => {
    const phone = await fillForm('/complaints/new');
    await tapControl('Suggestion', 'radio');
    await fireEvent(screen.getByLabelText('Send anonymously'), 'valueChange', true);

    await sendForm();

    expect(getBodies(phone, CREATE_TICKET)).toMatchObject([
      { kind: 'suggestion', isAnonymous: true },
    ]);
  });
});

it('sends the rating of a done ticket', async () => {
  const phone = createPhone();
  phone.api.stubRoute('GET /bindings/:id/tickets/:id', { ...TICKET, status: 'done' });
  phone.api.stubRoute('POST /bindings/:id/tickets/:id/rating');
  await phone.launchApp(`/tickets/${TICKET.id}`);

  await tapControl('4 of 5', 'radio');
  await tapControl('Send rating');

  expect(await screen.findByText('Thanks for your rating')).toBeOnTheScreen();
  expect(getBodies(phone, 'POST .*/rating')).toEqual([{ rating: 4 }]);
});

it('opens the viewer at the tapped photo', async () => {
  const phone = createPhone();
  phone.api.stubRoute('GET /bindings/:id/tickets/:id', {
    ...TICKET,
    photoIds: [generateId(), generateId()],
  });
  await phone.launchApp(`/tickets/${TICKET.id}`);

  await tapControl('Photo 2');

  expect(await screen.findByText('2 / 2')).toBeOnTheScreen();
});

it('assigns a ticket from the staff queue', async () => {
  const phone = createPhone({ bindings: [buildStaffBinding('customerService')] });
  const ticket = { ...TICKET, author: null, assignee: null, careNote: 'Lives alone.' };
  const assignee = { id: generateId(), displayName: 'Sun Yue' };
  phone.api.stubRoute('GET /compounds/:id/tickets', buildPage([ticket]));
  phone.api.stubRoute(`GET /compounds/:id/tickets/${ticket.id}`, ticket);
  phone.api.stubRoute('GET /compounds/:id/ticket-assignees', buildPage([assignee]));
  phone.api.stubRoute('PUT /compounds/:id/tickets/:id/assignee');
  await phone.launchApp('/console?section=tickets');

  await tapControl(/Special care/);
  await tapControl('Assign');
  await tapControl(/Sun Yue/, 'radio');
  await advanceTime(500);

  expect(getBodies(phone, 'PUT .*/assignee')).toEqual([{ assigneeBindingId: assignee.id }]);
});
