import { type ReactNode, useEffect, useReducer } from 'react';
import type { DevControls } from '@/dev/browser/dev-controls';
import { TEST_LOGINS, TEST_PASSWORD } from '@/dev/seed/logins';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/duration';
import { ScannerControls } from './scanner-controls';

const POLL_INTERVAL_MS = 400;
const CLOCK_STEPS = { '+1 min': MINUTE_MS, '+15 min': 15 * MINUTE_MS, '+3 h': 3 * HOUR_MS, '+25 h': 25 * HOUR_MS };

export function DevPanel({
  controls,
  isInitiallyOpen,
}: {
  controls: DevControls;
  isInitiallyOpen: boolean;
}): ReactNode {
  const { biometrics, localNotifications, network, sharing } = controls.services;
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);

  useEffect(() => {
    const timer = setInterval(renderAgain, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  async function simulateBackground(): Promise<void> {
    controls.setAppState('background');
    await controls.advanceClock(6 * MINUTE_MS);
    controls.setAppState('active');
  }

  return (
    <details open={isInitiallyOpen} onChange={renderAgain}>
      <summary>Dev panel</summary>
      <p>Each tab is a separate phone. The password of every login is {TEST_PASSWORD}.</p>
      <button onClick={() => window.open('/', '_blank', 'noopener')}>Open another phone</button>
      <h2>Sign in as</h2>
      {Object.values(TEST_LOGINS).map(({ email, description }) => (
        <button key={email} title={email} onClick={() => controls.signIn(email)}>
          {description}
        </button>
      ))}
      <ScannerControls controls={controls} />
      <h2>Device</h2>
      <label>
        <input
          type="checkbox"
          checked={network.getMode() === 'offline'}
          onChange={(event) => controls.setOffline(event.target.checked)}
        />{' '}
        Airplane mode
      </label>
      {Object.entries(CLOCK_STEPS).map(([label, durationMs]) => (
        <button key={label} onClick={() => controls.advanceClock(durationMs)}>
          {label}
        </button>
      ))}
      <button onClick={simulateBackground}>6 min in the background</button>
      {biometrics.isPrompting() && (
        <>
          <h2>Biometric prompt</h2>
          <button onClick={() => biometrics.answerPrompt(true)}>Recognize</button>
          <button onClick={() => biometrics.answerPrompt(false)}>Cancel</button>
        </>
      )}
      <h2>Notifications (badge {localNotifications.getBadgeCount()})</h2>
      {localNotifications.getMessages().map((message) => (
        <button key={message.data.notificationId} onClick={() => localNotifications.pressMessage(message)}>
          <strong>{message.title}</strong> {message.body}
        </button>
      ))}
      {sharing.sharedTexts.length > 0 && <p>Shared: {sharing.sharedTexts.at(-1)}</p>}
    </details>
  );
}
