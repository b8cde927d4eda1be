import { buildStaffBinding } from '@homeward/test/app/builders';
import { createPhone, tapControl } from '@homeward/test/app/phone';
import { fireEvent, screen } from '@testing-library/react-native';

const ROW_HEIGHT = 44;

async function adjustWheel(label: string, actionName: 'increment' | 'decrement') {
  await fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

describe('the day picker', () => {
  beforeEach(async () => {
    await createPhone({ bindings: [buildStaffBinding('guard')] }).launchApp('/open-events');
    jest.setSystemTime(new Date(2040, 0, 31, 9, 20));
    await tapControl('Go to a date');
  });

  it('selects a day of the next month', async () => {
    await tapControl('Next month');
    await tapControl('Feb 29, 2040', 'radio');

    expect(screen.getByText('Up to Feb 29, 2040')).toBeOnTheScreen();
  });

  it('jumps to the year chosen on its wheel', async () => {
    await tapControl('January 2040');
    await adjustWheel('Year', 'decrement');

    await tapControl('Show days');

    expect(screen.getByRole('radio', { name: 'Jan 15, 2039' })).toBeOnTheScreen();
  });
});

describe('the date and time picker', () => {
  beforeEach(async () => {
    await createPhone().launchApp('/repairs/new');
    jest.setSystemTime(new Date(2040, 0, 31, 9, 20));
    await tapControl(/^Preferred visit time/);
  });

  it('starts at the next full hour', async () => {
    await tapControl('Done');

    expect(screen.getByText('Today 10:00')).toBeOnTheScreen();
  });

  it('selects the row that scrolls to the middle', async () => {
    const [scrollView] = screen.getByLabelText('Minute').children;
    await fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 30 * ROW_HEIGHT } } });

    await tapControl('Done');

    expect(screen.getByText('Today 10:30')).toBeOnTheScreen();
  });

  it.each([
    ['increment', 'Tomorrow 10:00'],
    ['decrement', 'Today 10:00'],
  ])("answers a screen reader's %s of the first day with %s", async (actionName, expectedText) => {
    await adjustWheel('Day', actionName);

    await tapControl('Done');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps the field empty when it is closed without Done', async () => {
    await adjustWheel('Hour', 'increment');

    await tapControl('Close');

    expect(screen.getByText('Choose a time')).toBeOnTheScreen();
  });
});
