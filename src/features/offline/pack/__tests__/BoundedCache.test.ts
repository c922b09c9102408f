import { BoundedCache } from '../BoundedCache';

function listLoadedKeys(requestedKeys: string[]): string[] {
  const loadedKeys: string[] = [];
  const cache = new BoundedCache(2, (key: string) => loadedKeys.push(key));
  requestedKeys.forEach(key => cache.getValue(key));
  return loadedKeys;
}

test('a cached value is not loaded again', () => {
  expect(listLoadedKeys(['a', 'b', 'a'])).toEqual(['a', 'b']);
});

test('the oldest value is evicted beyond the capacity', () => {
  expect(listLoadedKeys(['a', 'b', 'c', 'b', 'a'])).toEqual(['a', 'b', 'c', 'a']);
});
