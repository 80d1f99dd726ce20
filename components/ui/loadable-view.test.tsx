import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { createStore } from 'zustand/vanilla';
import { AppStoresContext } from '@/contexts/stores-context';
import { useSubscription } from '@/hooks/data/use-subscription';
import { renderComponent } from '@/tests/support/render-component';
import { InputSheet } from './input-sheet';
import { LoadableView } from './loadable-view';
import { Text } from './text';
import { TextField } from './text-field';

jest.useFakeTimers();

function PhoneForm() {
  const [phone, setPhone] = useState('');
  return (
    <InputSheet title="Edit phone" isDirty={phone !== ''} onClose={jest.fn()}>
      <TextField label="Phone" value={phone} onChangeText={setPhone} />
    </InputSheet>
  );
}

function SubscribedView({ subscribe, children }) {
  return <LoadableView loadable={useSubscription('key', subscribe)}>{() => children}</LoadableView>;
}

/** Returns the observer of the view's listener. */
function renderLoadedView(content) {
  const stores = { connection: createStore(() => ({ isOnline: true })), session: { reloadAccount: jest.fn() } };
  const subscribe = jest.fn(() => () => undefined);
  renderComponent(
    <AppStoresContext value={stores}>
      <SubscribedView subscribe={subscribe}>{content}</SubscribedView>
    </AppStoresContext>,
  );
  const [observer] = subscribe.mock.lastCall;
  act(() => observer.onValue({ id: 'elena' }, false));
  return observer;
}

it('keeps the input of an open form when the listener fails', () => {
  const observer = renderLoadedView(<PhoneForm />);
  fireEvent.changeText(screen.getByLabelText('Phone'), '202 555 0188');

  act(() => observer.onError(new Error('resource-exhausted')));

  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('202 555 0188');
});

it('shows the error state when the listener fails with no form open', () => {
  const observer = renderLoadedView(<Text>Elena Ruiz</Text>);

  act(() => observer.onError(new Error('resource-exhausted')));

  expect(screen.getByText('This did not load')).toBeOnTheScreen();
});
