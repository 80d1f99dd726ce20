import { router } from 'expo-router';
import { TEST_PASSWORD } from '@/dev/seed/logins';
import type { QrTokenType } from '@/domain/gate/qr-token';
import type { BrowserServices } from './create-browser-services';
import { listCredentials } from './credentials';
import { incrementServerClock } from './emulator-rest';

/** What the panel and the end-to-end tests do to a simulated device. */
export interface DevControls {
  services: BrowserServices;
  signIn(email: string): Promise<void>;
  /** Navigates to `href` without growing the stack. */
  openRoute(href: string): void;
  presentCredential(type: QrTokenType, id: string): Promise<void>;
  /** Survives a reload. */
  setOffline(isOffline: boolean): void;
  advanceDeviceClock(durationMs: number): void;
  /** Advances the server and every tab of this browser profile. */
  advanceClock(durationMs: number): Promise<void>;
  setAppState(state: 'active' | 'background'): void;
}

declare global {
  interface Window {
    bellgate: DevControls;
  }
}

function advanceDeviceClock(durationMs: number): void {
  localStorage.setItem('clockOffsetMs', String(Number(localStorage.getItem('clockOffsetMs')) + durationMs));
}

export function createDevControls(services: BrowserServices): DevControls {
  return {
    services,
    advanceDeviceClock,
    async signIn(email) {
      await services.auth.signOut();
      const result = await services.auth.signIn(email, TEST_PASSWORD);
      if (!result.isAccepted) throw new Error(`Sign-in as ${email} was refused with reason (${result.reason})`);
    },
    openRoute(href) {
      if (router.canDismiss()) router.replace(href);
      else router.navigate(href);
    },
    async presentCredential(type, id) {
      const credential = (await listCredentials()).find((candidate) => candidate.type === type && candidate.id === id);
      if (!credential) throw new Error(`No credential has type (${type}) and id (${id})`);
      services.camera.presentCode(credential.createToken(services.clock.getTime()));
    },
    setOffline(isOffline) {
      sessionStorage.setItem('isOffline', isOffline ? 'true' : '');
      services.network.setMode(isOffline ? 'offline' : 'online');
    },
    async advanceClock(durationMs) {
      await incrementServerClock(durationMs);
      advanceDeviceClock(durationMs);
    },
    // react-native-web derives AppState from the document's visibility.
    setAppState(state) {
      Object.defineProperty(document, 'visibilityState', {
        configurable: true,
        value: state === 'active' ? 'visible' : 'hidden',
      });
      document.dispatchEvent(new Event('visibilitychange'));
    },
  };
}
