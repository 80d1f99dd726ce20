import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { renderComponent } from '@/tests/support/render-component';
import { InputSheet } from './input-sheet';

jest.useFakeTimers();

function renderSheet({ isDirty }) {
  const onClose = jest.fn();
  renderComponent(<InputSheet title="Edit phone" isDirty={isDirty} onClose={onClose} />);
  return onClose;
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

it('closes at once when its input is unchanged', () => {
  const onClose = renderSheet({ isDirty: false });

  pressButton('Close');

  expect(onClose).toHaveBeenCalled();
});

it('stays open when the discard is declined', () => {
  const onClose = renderSheet({ isDirty: true });
  pressButton('Close');

  pressButton('Keep editing');

  expect(onClose).not.toHaveBeenCalled();
});

it('closes when the discard is confirmed', () => {
  const onClose = renderSheet({ isDirty: true });
  pressButton('Close');

  pressButton('Discard');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('dismisses the keyboard of the screen that it covers', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  renderSheet({ isDirty: false });

  expect(dismissKeyboard).toHaveBeenCalled();
});
