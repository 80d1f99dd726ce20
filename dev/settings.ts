// Values for the local emulators only. None of them grants access to a real project.

export const PROJECT_ID = 'demo-bellgate';
export const LOOPBACK_HOST = '127.0.0.1';

/** `test:emulator` adds this to every port, so that it can run beside `test:e2e` or `dev`. */
export const ALTERNATE_PORT_OFFSET = 10_000;
const portOffset = Number(process.env.EMULATOR_PORT_OFFSET ?? 0);
export const PORTS = { auth: 9099 + portOffset, firestore: 8080 + portOffset, functions: 5001 + portOffset, web: 8081 };

/** The Ed25519 seed that signs QR tokens on the emulators. */
export const DEV_SIGNING_SEED_HEX = 'be11'.repeat(16);

/** Function workers share no memory, so the clock offset is a Firestore document. */
export const CLOCK_DOCUMENT_PATH = 'devState/clock';

export function getFunctionsUrl(host: string = LOOPBACK_HOST): string {
  return `http://${host}:${PORTS.functions}/${PROJECT_ID}/us-central1`;
}
