import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import { pickLibraryPhotos } from '../support/photos';

const DESCRIPTION = 'The bathroom tap drips.';

test('acceptance 07: a repair takes six photos but not a seventh, and is rated once it is done', async ({
  openPhone,
  backend,
}) => {
  const resident = await openPhone('owner', { path: '/repairs' });
  const staff = await openPhone('customerService', { path: '/console?section=tickets' });

  await resident.tapButton('tickets.repairs.create');
  await resident.getControl('radio', 'tickets.categories.plumbing').click();
  await resident.fillField('tickets.form.text', DESCRIPTION);
  await pickLibraryPhotos(resident, 7);

  await resident.waitForText('photos.limitReached', { maxCount: 6 });
  await expect(resident.getControl('button', 'Remove photo')).toHaveCount(6);
  await expect(resident.getControl('button', 'photos.add')).toHaveCount(0);

  await resident.tapButton('tickets.form.submit');
  await expect(resident.getControl('button', 'Photo')).toHaveCount(6);
  await expect(resident.getControl('button', 'tickets.rating.submit')).toHaveCount(0);

  await staff.getText(DESCRIPTION).click();
  await expect(staff.getControl('img', 'Photo 6')).toHaveJSProperty('naturalHeight', 320);
  await staff.tapButton('tickets.actions.finish');

  await resident.getControl('radio', 'tickets.rating.stars', { rating: 4 }).click();
  await resident.tapButton('tickets.rating.submit');

  await expect(staff.getControl('img', 'tickets.rating.stars', { rating: 4 })).toBeVisible();
  const tickets = await backend.database
    .selectFrom('tickets')
    .select('rating')
    .where('text', '=', DESCRIPTION)
    .execute();
  expect(tickets).toEqual([{ rating: 4 }]);
});
