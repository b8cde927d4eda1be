import { generateId } from '@homeward/test/app/builders';
import { advanceTime, createPhone, tapControl } from '@homeward/test/app/phone';
import { buildErrorResponse, buildPage } from '@homeward/test/app/stub-api';
import { screen } from '@testing-library/react-native';

const LIST_ROUTE = 'GET /bindings/:id/open-events';

function buildOpenEvent(doorName = 'Listed gate') {
  return {
    id: generateId(),
    doorName,
    doorKind: 'gate',
    method: 'tap',
    result: 'ok',
    occurredAt: new Date().toISOString(),
  };
}

it('mounts only the visible rows of 1,000', async () => {
  const phone = createPhone();
  phone.api.stubRoute(LIST_ROUTE, buildPage(Array.from({ length: 1_000 }, () => buildOpenEvent())));

  await phone.launchApp('/open-history');

  expect((await screen.findAllByText('Listed gate')).length).toBeLessThan(30);
});

describe('a next page that fails', () => {
  async function launchList() {
    const phone = createPhone();
    const firstPage = { items: [buildOpenEvent()], nextCursor: 'second-page' };
    phone.api.stubRoute(LIST_ROUTE, ({ query }) =>
      query.cursor === 'second-page' ? buildErrorResponse('internalError')() : firstPage,
    );
    await phone.launchApp('/open-history');
    await screen.findByText('Listed gate');
    await advanceTime(5_000);
    return phone;
  }

  it('is not requested again by itself', async () => {
    const phone = await launchList();
    const requestCount = phone.api.getRequests(LIST_ROUTE).length;

    await advanceTime(10_000);

    expect(phone.api.getRequests(LIST_ROUTE)).toHaveLength(requestCount);
  });

  it('loads after a tap on the retry button', async () => {
    const phone = await launchList();
    phone.api.stubRoute(LIST_ROUTE, buildPage([buildOpenEvent('Later gate')]));

    await tapControl(/Couldn’t load more/);

    expect(await screen.findByText('Later gate')).toBeOnTheScreen();
  });
});
