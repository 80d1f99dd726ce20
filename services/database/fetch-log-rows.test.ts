import { accessEventsCollection } from '@/domain/gate/access-event';
import { fetchLogRows, MAX_EXPORT_ROW_COUNT } from './fetch-log-rows';

const source = { collection: accessEventsCollection, schoolId: 'school', spec: {} };

describe('fetchLogRows', () => {
  it('reads no row when the count is above the limit', async () => {
    const database = { countDocuments: async () => MAX_EXPORT_ROW_COUNT + 1, fetchQuery: jest.fn() };

    expect(await fetchLogRows(database, source, jest.fn())).toBeNull();
    expect(database.fetchQuery).not.toHaveBeenCalled();
  });

  it('returns the rows of every page', async () => {
    const rows = Array.from({ length: 4500 }, (_, index) => ({ id: String(index), at: 1 }));
    const database = {
      countDocuments: async () => rows.length,
      fetchQuery: async (_collection, _schoolId, { startAfter, limit }) =>
        rows.slice(startAfter ? Number(startAfter[1]) + 1 : 0).slice(0, limit),
    };

    expect(await fetchLogRows(database, source, jest.fn())).toEqual(rows);
  });
});
