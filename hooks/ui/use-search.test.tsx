import { renderHook } from '@testing-library/react-native';
import { useSearch } from './use-search';

const names = ['Sofía', 'Mateo'];
const getText = (name) => name;

it('returns the results of a new query in the render that receives it', () => {
  const recordResults = jest.fn();
  const { rerender } = renderHook((query) => recordResults(useSearch(names, getText, query)), { initialProps: '' });
  recordResults.mockClear();

  rerender('sofia');

  expect(recordResults.mock.calls).toEqual([[['Sofía']]]);
});
