import { MAX_PERSISTED_CHARACTERS, serializeWithinLimit } from './queryPersistence';

function buildLargeQuery(queryHash, dataUpdatedAt) {
  return { queryHash, state: { dataUpdatedAt, data: 'x'.repeat(MAX_PERSISTED_CHARACTERS * 0.4) } };
}

test('drops the oldest queries that exceed the size limit', () => {
  const queries = [buildLargeQuery('old', 1), buildLargeQuery('new', 3), buildLargeQuery('mid', 2)];

  const { clientState } = JSON.parse(serializeWithinLimit({ clientState: { queries } }));

  expect(clientState.queries.map((query) => query.queryHash)).toEqual(['new', 'mid']);
});
