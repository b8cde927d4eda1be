import { generateId } from '@homeward/test/app/builders';
import { createPhone, tapControl } from '@homeward/test/app/phone';
import { buildPage } from '@homeward/test/app/stub-api';

it.each([{ isLargeText: false }, { isLargeText: true }])(
  'calls an entry offline before Phones was ever opened, with isLargeText $isLargeText',
  async (preferences) => {
    const phone = createPhone();
    phone.storage.values.set('preferences', JSON.stringify(preferences));
    phone.api.stubRoute(
      'GET /bindings/:id/phone-entries',
      buildPage([
        { id: generateId(), category: 'utilities', label: 'Power', phoneNumber: '95598' },
      ]),
    );
    await phone.launchApp();
    await phone.closeApp();
    phone.api.isReachable = false;
    await phone.launchApp('/phones');

    await tapControl(/Call Power/);

    expect(phone.device.openDialer).toHaveBeenCalledWith('95598');
  },
);
