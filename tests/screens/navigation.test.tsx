import { act, fireEvent, screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { DeviceEventEmitter, Platform } from 'react-native';
import { renderApp } from '@/tests/support/render-app';
import { createTestCampus, createTestUser } from '@/tests/support/test-school';

const HOME_GREETING = /^Good morning/;

let campus;
let userByRole;
let linkListener;

beforeAll(async () => {
  campus = await createTestCampus();
  userByRole = {
    master: campus.master,
    staff: campus.staff,
    viewer: await createTestUser(campus.school, { role: 'viewer' }),
  };
});

beforeEach(() => {
  jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener').mockImplementation((_, listener) => {
    linkListener = listener;
    return { remove: () => undefined };
  });
});

/** Delivers a link as the system does to a running app. */
function openLink(path: string) {
  return act(() => linkListener({ url: `bellgate:/${path}` }));
}

/** In development, React Navigation logs an error for a link to a screen that the navigator does not have. */
async function openForbiddenLink(path: string) {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await openLink(path);
  consoleError.mockRestore();
}

function pressAndroidBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

describe('a deep link', () => {
  it.each(['/scan', '/admin/students'])('opens Home when it launches a relative at %s', async (url) => {
    await renderApp({ user: campus.master, url });

    expect(await screen.findByText(HOME_GREETING)).toBeOnTheScreen();
  });

  it("opens a screen of the account's role", async () => {
    await renderApp({ user: campus.master });
    await screen.findByText(HOME_GREETING);

    await openLink('/codes');

    expect(screen).toHavePathname('/codes');
  });

  it.each([
    ['master', ['/scan', '/sync', '/viewer', '/people', '/admin/students', '/sign-in']],
    ['staff', ['/family', '/codes', '/logs', '/admin/restrictions']],
    ['viewer', ['/carousel', '/visits', '/medical-record', '/admin/policies']],
  ])("opens no other role's screen for %s", async (role, paths) => {
    await renderApp({ user: userByRole[role] });
    await screen.findByText(HOME_GREETING);

    for (const path of paths) {
      await openForbiddenLink(path);

      expect(screen).toHavePathname('/');
    }
  });

  it('opens no screen when signed out', async () => {
    await renderApp();
    await screen.findByRole('button', { name: 'Sign in' });

    await openForbiddenLink('/codes');

    expect(screen).toHavePathname('/sign-in');
  });

  // expo-router adds an undeclared route to the root stack with no guard.
  it('can reach no top-level route that RootStack does not declare', () => {
    expect(readdirSync('app').sort()).toEqual([
      '(admin)',
      '(auth)',
      '(common)',
      '(community)',
      '(family)',
      '(gate)',
      '(tabs)',
      '(viewer)',
      '+not-found.tsx',
      '_layout.tsx',
      'account-status.tsx',
      'profile-setup.tsx',
    ]);
  });
});

describe('with a sheet open', () => {
  /** VoiceOver's escape gesture is the iOS equivalent of Android's back button. */
  function closeSheet() {
    if (Platform.OS === 'android') pressAndroidBack();
    else fireEvent(screen.getByRole('button', { name: 'Save' }), 'accessibilityEscape');
  }

  beforeEach(async () => {
    await renderApp({ user: campus.master });
    await screen.findByText(HOME_GREETING);
    await openLink('/credential');
    fireEvent.press(await screen.findByRole('button', { name: 'Edit phone' }));
    await screen.findByRole('button', { name: 'Save' });
  });

  it("closes the sheet, and not its screen, on the system's back action", async () => {
    closeSheet();

    expect(await screen.findByRole('button', { name: 'Edit phone' })).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    it('leaves the screen on the second press of the back button', () => {
      closeSheet();

      pressAndroidBack();

      expect(screen).toHavePathname('/');
    });
  }
});
