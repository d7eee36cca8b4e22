import { createTestServices } from '@dev/testing/createTestServices';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen, routeContext } from '@dev/testing/renderScreen';
import { screen } from '@testing-library/react-native';

// Derived from the files in app/, so a route that the root layout does not guard fails here.
const ROUTE_URLS = routeContext
  .keys()
  .filter((path) => !path.endsWith('_layout.tsx'))
  .map((path) =>
    path.replace(/^\.|\/\(tabs\)|(index)?\.tsx$/g, '').replace(/\[.+\]/, 'unknown-id'),
  );

describe('a link', () => {
  it.each(ROUTE_URLS)('to %s opens Onboarding when onboarded is false', async (url) => {
    await renderScreen(await createTestServices(), url, { onboarded: false });

    expect(await screen.findByRole('button', { name: 'Skip' })).toBeOnTheScreen();
  });

  it.each(['/onboarding', '/unknown'])(
    'to %s opens the Timetable when onboarded is true',
    async (url) => {
      await renderScreen(await createTestServices(), url);

      expect(await screen.findByRole('button', { name: 'Add block' })).toBeOnTheScreen();
    },
  );

  it('opens a screen that goes back to the Timetable', async () => {
    await renderScreen(await createTestServices(), '/journal');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Add block' })).toBeOnTheScreen();
  });
});
