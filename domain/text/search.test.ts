import { createSearchIndex, sortByName } from './search';

describe('createSearchIndex', () => {
  const searchNames = createSearchIndex(['Sofía Ruiz', 'Iñaki Núñez'], (name) => name);

  it('ignores case and accents', () => {
    expect(searchNames('NUNEZ')).toEqual(['Iñaki Núñez']);
  });

  it('matches words in any order', () => {
    expect(searchNames(' ruiz sof')).toEqual(['Sofía Ruiz']);
  });

  it('treats regular expression syntax as text', () => {
    expect(searchNames('.*')).toEqual([]);
  });
});

describe('sortByName', () => {
  it('orders digits numerically', () => {
    expect(sortByName([{ name: '10 A' }, { name: '2 A' }])).toEqual([{ name: '2 A' }, { name: '10 A' }]);
  });

  it('orders an accented letter with its base letter', () => {
    expect(sortByName([{ name: 'Bea' }, { name: 'Ángel' }])).toEqual([{ name: 'Ángel' }, { name: 'Bea' }]);
  });
});
