import { type ReactNode, useEffect, useState } from 'react';
import { type Credential, listCredentials } from '@/dev/browser/credentials';
import type { DevControls } from '@/dev/browser/dev-controls';
import { sortByName } from '@/domain/text/search';
import { HOUR_MS } from '@/domain/time/duration';

function setWebcamEnabled(isEnabled: boolean): void {
  sessionStorage.setItem('isWebcamEnabled', isEnabled ? 'true' : '');
  location.reload();
}

export function ScannerControls({ controls }: { controls: DevControls }): ReactNode {
  const { camera, clock, nfc } = controls.services;
  const [credentials, setCredentials] = useState<Credential[]>([]);
  const [selectedKey, setSelectedKey] = useState('credential:elena');
  const selected = credentials.find(({ type, id }) => `${type}:${id}` === selectedKey);
  const loadCredentials = (): void => void listCredentials().then(sortByName).then(setCredentials);

  useEffect(loadCredentials, []);

  return (
    <>
      <h2>Present to the scanner</h2>
      <select
        aria-label="Credential"
        value={selectedKey}
        onFocus={loadCredentials}
        onChange={(event) => setSelectedKey(event.target.value)}
      >
        {credentials.map(({ type, id, name }) => (
          <option key={`${type}:${id}`} value={`${type}:${id}`}>
            {name} ({type})
          </option>
        ))}
      </select>
      {selected && (
        <>
          <button onClick={() => controls.presentCredential(selected.type, selected.id)}>Show QR</button>
          {selected.type === 'credential' && (
            <button onClick={() => camera.presentCode(selected.createToken(clock.getTime() - HOUR_MS))}>
              Show expired QR
            </button>
          )}
          <button
            onClick={() =>
              nfc.finishRead({ status: 'read', tagId: selected.tagId ?? `04${crypto.randomUUID().slice(-12)}` })
            }
          >
            {selected.tagId ? 'Hold tag' : 'Hold a new tag'}
          </button>
          <button onClick={() => nfc.finishRead({ status: 'timedOut' })}>NFC timeout</button>
        </>
      )}
      <label>
        <input
          type="checkbox"
          checked={Boolean(sessionStorage.getItem('isWebcamEnabled'))}
          onChange={(event) => setWebcamEnabled(event.target.checked)}
        />{' '}
        Use the webcam instead
      </label>
    </>
  );
}
