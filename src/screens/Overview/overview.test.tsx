import { createTestServices } from '@dev/testing/createTestServices';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { checkInAtStart, createBlock } from '@dev/testing/scheduleHelpers';
import { fireEvent, screen } from '@testing-library/react-native';

async function createServicesWithCheckIn() {
  const services = await createTestServices();
  await createBlock(services, { startMin: 840, endMin: 930 });
  await checkInAtStart(services, 'Study', '2027-02-01', { reflection: 'Two chapters' });
  return services;
}

describe('Overview', () => {
  it('describes the hour chart in the selected clock format', async () => {
    await renderScreen(await createServicesWithCheckIn(), '/overview', { clockFormat: '12h' });

    const expectedLabel = 'Most productive from 2:00 pm to 3:00 pm, with 1 h 30 min checked in.';
    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('loads a window again after a failed read', async () => {
    const services = await createServicesWithCheckIn();
    await renderScreen(services, '/overview');
    await screen.findByRole('button', { name: /^Check-in, Study, / });
    jest.spyOn(services.connection, 'getRows').mockRejectedValueOnce(new Error('disk I/O error'));

    fireEvent.press(screen.getByRole('radio', { name: '7 days' }));
    await pressButton('Try again');

    expect(await screen.findByLabelText(/^Total hours, 1\.5,/)).toBeOnTheScreen();
  });
});

describe('Journal', () => {
  it('keeps the previous rows until a search has finished', async () => {
    await renderScreen(await createServicesWithCheckIn(), '/journal');
    await screen.findByText('Two chapters');

    fireEvent.changeText(screen.getByLabelText(/^Search/), 'piano');

    expect(screen.getByText('Two chapters')).toBeOnTheScreen();
    expect(await screen.findByText('No matching check-ins')).toBeOnTheScreen();
  });
});

describe('Onboarding', () => {
  it.each([
    ['is denied', () => Promise.resolve('denied' as const)],
    ['fails', () => Promise.reject(new Error('notifications are unavailable'))],
  ])('finishes when the permission request %s', async (_, requestPermission) => {
    const services = await createTestServices();
    jest.spyOn(services.notifier, 'requestPermission').mockImplementation(requestPermission);
    await renderScreen(services, '/onboarding', { onboarded: false });

    await pressButton('Skip');
    fireEvent.press(screen.getByRole('button', { name: 'Turn on reminders' }));

    expect(await screen.findByRole('tab', { name: 'Timetable' })).toBeOnTheScreen();
  });
});
