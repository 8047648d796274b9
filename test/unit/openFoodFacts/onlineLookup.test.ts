import { createOnlineLookup, toSearchTerm } from '@/services/onlineLookup';

import { createStubFoodSource } from '../../support/stubFoodSource';

let sourceOptions;
let searchSpy;
let lookup;

beforeEach(() => {
  jest.useFakeTimers();
  sourceOptions = {};
  const source = createStubFoodSource(sourceOptions);
  searchSpy = jest.spyOn(source, 'search');
  lookup = createOnlineLookup(source);
});
afterEach(() => jest.useRealTimers());

async function sendSearches(count, trigger) {
  for (let index = 0; index < count; index++)
    await lookup.searchProducts(`${trigger} ${index}`, trigger);
}

test.each([
  [' Oat  Milk ', 'oat milk'],
  ['oa', null],
  ['a b c', null],
  ['%%%', null],
])('the search term of %p is %p', (query, expected) => {
  expect(toSearchTerm(query)).toBe(expected);
});

test('a repeated term is answered from the cache', async () => {
  await lookup.searchProducts('oat', 'automatic');
  await lookup.searchProducts('oat', 'manual');
  expect(searchSpy).toHaveBeenCalledTimes(1);
});

test('the sixth automatic search in a minute waits for the user', async () => {
  await sendSearches(5, 'automatic');
  expect(await lookup.searchProducts('oat', 'automatic')).toEqual({ status: 'manualOnly' });
});

test('at most ten searches are sent in a minute', async () => {
  await sendSearches(8, 'automatic');
  await sendSearches(8, 'manual');
  expect(searchSpy).toHaveBeenCalledTimes(10);
});

test('searches resume after the minute has passed', async () => {
  await sendSearches(10, 'manual');
  jest.advanceTimersByTime(60_001);
  expect((await lookup.searchProducts('oat', 'automatic')).status).toBe('success');
});

test('the sixteenth barcode read in a minute is refused', async () => {
  const statuses = [];
  for (let index = 0; index < 16; index++)
    statuses.push((await lookup.findByBarcode('96385074')).status);
  expect(statuses.slice(14)).toEqual(['success', 'rateLimited']);
});

test('cached rows are withheld after a failure', async () => {
  await lookup.searchProducts('oat', 'automatic');
  sourceOptions.failure = 'unreachable';
  await lookup.searchProducts('nutella', 'automatic');
  expect(await lookup.searchProducts('oat', 'automatic')).toEqual({ status: 'unreachable' });
});

test('a cancelled request is not recorded as a failure', async () => {
  sourceOptions.failure = 'unreachable';
  await lookup.searchProducts('oat', 'automatic', AbortSignal.abort());
  expect(lookup.getLastFailure()).toBeNull();
});
