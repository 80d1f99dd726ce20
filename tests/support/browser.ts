import { type Browser, type BrowserContextOptions, expect, type Page, test as base } from '@playwright/test';
import { advanceServerClock, resetServerClock } from '@/dev/backend';
import { DEMO_SCHOOL_ID, TEST_LOGINS, type TestLoginId } from '@/dev/seed/logins';
import type { QrTokenType } from '@/domain/gate/qr-token';

export { expect };
export const DEMO_SCHOOL = { id: DEMO_SCHOOL_ID };
export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  narrow: { width: 320, height: 640 },
  tablet: { width: 1180, height: 820 },
};

type DeviceOptions = BrowserContextOptions & { browser?: Browser; isWebcamEnabled?: boolean };

/** `login` is a test login, a user from `createTestUser`, or null to stay signed out. */
type OpenDevice = (login: TestLoginId | { email: string } | null, options?: DeviceOptions) => Promise<Page>;

/** Chromium logs every refused or failed request, and react-native-web logs that it has no native animation driver. */
const BROWSER_ONLY_MESSAGE = /^(Failed to load resource|Animated: `useNativeDriver`)/;

export function waitUntilLoaded(page: Page) {
  return expect(page.getByRole('progressbar', { name: /^(Loading|Cargando)$/ })).toHaveCount(0);
}

/** Also waits for the stored session and the push registration, which an immediate reload would interrupt. */
async function waitUntilSignedIn(page: Page) {
  const isSessionStored = async () => {
    const { auth, secureStorage, storage } = window.bellgate.services;
    return Boolean(
      (await storage.getItem('account:session')) && (await secureStorage.getItem(`pushToken.${auth.getUserId()}`)),
    );
  };
  await expect(page.getByRole('tablist', { includeHidden: true })).toBeAttached();
  await expect.poll(() => page.evaluate(isSessionStored), { intervals: [50] }).toBe(true);
  // Home's tiles move when its first card loads.
  await waitUntilLoaded(page);
}

export const test = base.extend<{ openDevice: OpenDevice }>({
  openDevice: async ({ browser: defaultBrowser, baseURL }, provideFixture) => {
    const pages: Page[] = [];
    const loggedProblems: string[] = [];

    await provideFixture(async (login, { browser = defaultBrowser, isWebcamEnabled = false, ...options } = {}) => {
      const context = await browser.newContext({ baseURL, viewport: VIEWPORTS.phone, locale: 'en-US', ...options });
      const page = await context.newPage();
      pages.push(page);
      page.on('pageerror', (error) => loggedProblems.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (['error', 'warning'].includes(message.type()) && !BROWSER_ONLY_MESSAGE.test(message.text()))
          loggedProblems.push(message.text());
      });
      // The script also runs in the PDF viewer's frame, which has no sessionStorage.
      await page.addInitScript((flags) => window === window.top && Object.assign(sessionStorage, flags), {
        isPanelHidden: 'true',
        isWebcamEnabled: isWebcamEnabled ? 'true' : '',
      });
      await page.goto('/');
      if (login) {
        await page.evaluate(
          (email) => window.bellgate.signIn(email),
          (typeof login === 'string' ? TEST_LOGINS[login] : login).email,
        );
        await waitUntilSignedIn(page);
      }
      return page;
    });

    await Promise.all(pages.map((page) => page.context().close()));
    await resetServerClock();
    expect(loggedProblems, 'The app logged warnings or errors').toEqual([]);
  },
});

/** A string must match the whole accessible name. */
export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export async function openScanner(page: Page) {
  await openTab(page, 'Scan');
  await expect(page.getByText('Point at a credential or pickup code')).toBeVisible();
}

/** Shows the current QR of a user, student, authorization, visit or boarding pass to the open scanner. */
export function presentCredential(page: Page, id: string, type: QrTokenType = 'credential') {
  return page.evaluate((credential) => window.bellgate.presentCredential(credential.type, credential.id), { id, type });
}

export function setOffline(page: Page, isOffline: boolean) {
  return page.evaluate((value) => window.bellgate.setOffline(value), isOffline);
}

/** Advances the server and the given devices. */
export async function advanceClock(pages: Page[], durationMs: number) {
  await advanceServerClock(durationMs);
  await Promise.all(
    pages.map((page) =>
      page.evaluate(async (value) => {
        window.bellgate.advanceDeviceClock(value);
        // Discards an offset that a response between the two steps introduced.
        await window.bellgate.services.api.checkConnection();
      }, durationMs),
    ),
  );
}

export function getLocalNotificationTitles(page: Page) {
  return page.evaluate(() => window.bellgate.services.localNotifications.getMessages().map(({ title }) => title));
}

export function pressLocalNotification(page: Page, title: string) {
  return page.evaluate((expectedTitle) => {
    const { localNotifications } = window.bellgate.services;
    localNotifications.pressMessage(
      localNotifications.getMessages().find((message) => message.title === expectedTitle),
    );
  }, title);
}
