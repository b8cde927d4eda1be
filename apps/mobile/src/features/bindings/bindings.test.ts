import { buildBinding, COMPOUND, generateId } from '@homeward/test/app/builders';
import { createPhone, fillField, tapControl } from '@homeward/test/app/phone';
import { buildErrorResponse, buildPage } from '@homeward/test/app/stub-api';
import { screen } from '@testing-library/react-native';

describe('a binding that is not active', () => {
  it.each([
    ['pending', 'Waiting for approval'],
    ['rejected', 'Application declined'],
    ['suspended', 'Your access is paused'],
    ['expired', 'Your access has ended'],
  ])('shows the status %s with the door tile disabled', async (status, expectedTitle) => {
    const phone = createPhone({ bindings: [buildBinding({ status })] });

    await phone.launchApp();

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open Door' })).toBeDisabled();
  });

  it('leads to Home when the approval arrives', async () => {
    const binding = buildBinding({ status: 'pending' });
    const phone = createPhone({ bindings: [binding] });
    await phone.launchApp();
    phone.api.stubRoute('GET /bindings', buildPage([{ ...binding, status: 'active' }]));

    await phone.receiveEvent({ type: 'dataChanged', topics: ['bindings'] });

    expect(await screen.findByRole('button', { name: 'Open South gate' })).toBeOnTheScreen();
  });
});

describe('the application form', () => {
  const UNIT_ID = generateId();

  async function fillApplication({ requiresFace = false } = {}) {
    const phone = createPhone({ bindings: [] });
    const buildings = [{ id: generateId(), name: '6', units: [{ id: UNIT_ID, name: '2' }] }];
    phone.api.stubRoute('GET /compounds/:id', {
      ...COMPOUND,
      streetAddress: '',
      requiresFace,
      buildings,
    });
    phone.api.stubRoute('POST /bindings', { id: generateId() });
    await phone.launchApp(`/compounds/${COMPOUND.id}/apply`);
    await tapControl('Building 6', 'radio');
    await tapControl('Unit 2', 'radio');
    await fillField('Room number', '１２０３室');
    return phone;
  }

  it('submits the normalized room number', async () => {
    const phone = await fillApplication();

    await tapControl('Submit application');

    expect(phone.api.getRequests('POST /bindings')[0].body).toMatchObject({
      unitId: UNIT_ID,
      roomNumber: '1203',
      role: 'owner',
    });
  });

  it('keeps the input after a failure', async () => {
    const phone = await fillApplication();
    phone.api.stubRoute('POST /bindings', buildErrorResponse('internalError'));

    await tapControl('Submit application');

    expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Room number')).toHaveDisplayValue('１２０３室');
  });

  it('asks before it discards the input', async () => {
    await fillApplication();

    await tapControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('accepts verification in person where a face is required', async () => {
    const phone = await fillApplication({ requiresFace: true });
    await tapControl(/Verify me in person instead/, 'radio');

    await tapControl('Submit application');

    expect(phone.api.getRequests('POST /bindings')[0].body.faceVerification).toEqual({
      method: 'inPerson',
    });
  });
});
