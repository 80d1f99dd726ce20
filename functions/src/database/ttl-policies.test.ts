import { readFileSync } from 'node:fs';
import { defineCollection } from '@/domain/database/collection';
import '@/functions/src/create-functions';

jest.mock('@/domain/database/collection', () => {
  const actual = jest.requireActual('@/domain/database/collection');
  return { ...actual, defineCollection: jest.fn(actual.defineCollection) };
});

it('declares a TTL policy for exactly the collections that have retentionMs', () => {
  const { fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));
  const expiringCollections = defineCollection.mock.results
    .map(({ value }) => value)
    .filter(({ retentionMs }) => retentionMs !== null);

  expect(
    fieldOverrides
      .filter(({ ttl }) => ttl)
      .map(({ collectionGroup }) => collectionGroup)
      .sort(),
  ).toEqual(expiringCollections.map(({ name }) => name).sort());
});
