import { buildQueue, suggestIsland } from './queue';

const ISLANDS = [
  { id: 'green', name: 'Green' },
  { id: 'blue', name: 'Blue' },
];

const buildEntry = (id, createdAt, fields = {}) => ({
  id,
  createdAt,
  islandId: 'blue',
  familyId: null,
  status: 'queued',
  ...fields,
});
const listPositions = (entries) => buildQueue(entries).map(({ entry, position }) => `${entry.id}${position}`);

describe('buildQueue', () => {
  it.each([
    ['orders by createdAt', [buildEntry('a', 2), buildEntry('b', 1)], ['b1', 'a2']],
    ['orders equal times by id', [buildEntry('b', 1), buildEntry('a', 1)], ['a1', 'b2']],
    [
      'numbers each island separately',
      [buildEntry('a', 1), buildEntry('b', 2, { islandId: 'green' }), buildEntry('c', 3)],
      ['a1', 'b1', 'c2'],
    ],
    ['renumbers after a cancellation', [buildEntry('a', 1, { status: 'cancelled' }), buildEntry('b', 2)], ['b1']],
    ['renumbers after a delivery', [buildEntry('a', 1, { status: 'delivered' }), buildEntry('b', 2)], ['b1']],
  ])('%s', (_, entries, expected) => {
    expect(listPositions(entries)).toEqual(expected);
  });
});

describe('suggestIsland', () => {
  it.each([
    ['the first by name among equal queues', [], 'ruiz', 'blue'],
    ['the shortest queue', [buildEntry('a', 1, { familyId: 'kim' })], 'ruiz', 'green'],
    ['the island of a queued sibling', [buildEntry('a', 1, { familyId: 'ruiz' })], 'ruiz', 'blue'],
    ['the shortest queue for a student with no family', [buildEntry('a', 1)], null, 'green'],
  ])('suggests %s', (_, entries, familyId, expectedId) => {
    expect(suggestIsland(ISLANDS, buildQueue(entries), familyId).id).toBe(expectedId);
  });

  it('returns null for a school with no island', () => {
    expect(suggestIsland([], [], 'ruiz')).toBeNull();
  });
});
