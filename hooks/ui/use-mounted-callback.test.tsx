import { renderHook } from '@testing-library/react-native';
import { useMountedCallback } from './use-mounted-callback';

it('forwards its arguments while the component is mounted', () => {
  const callback = jest.fn();
  const { result } = renderHook(() => useMountedCallback(callback));

  result.current('/codes/first');

  expect(callback).toHaveBeenCalledWith('/codes/first');
});

it('does nothing after the component unmounts', () => {
  const callback = jest.fn();
  const { result, unmount } = renderHook(() => useMountedCallback(callback));
  unmount();

  result.current();

  expect(callback).not.toHaveBeenCalled();
});
