import { findLinkTarget } from '../links';

test.each([
  ['geo:51.5,-2.5', '51.50000, -2.50000'],
  ['GEO:51.5,-2.5,30;u=10?z=17', '51.50000, -2.50000'],
  ['geo:0,0?q=51.5,-2.5(Incident 42)', 'Incident 42'],
  ['geo:0,0?q=51.5%2C-2.5%20(Incident%2042)', 'Incident 42'],
  ['geo:51.5,-2.5?q=Mill+Lane', 'Mill Lane'],
  ['clearway://destination?lat=51.5&lon=-2.5&label=100%', '100%'],
])('reads the position and label of %s', (url, label) => {
  expect(findLinkTarget(url)).toMatchObject({ place: { lat: 51.5, lon: -2.5, label } });
});

test.each(['geo:0,0?q=5+Mill+Lane', 'clearway://destination?q=5%20Mill%20Lane'])(
  'reads the search text of %s',
  url => {
    expect(findLinkTarget(url)).toEqual({ query: '5 Mill Lane' });
  },
);

test.each(['geo:', 'geo:0,0', 'geo:91,0', 'clearway://destination?lat=51.5'])(
  'finds no target in %s',
  url => {
    expect(findLinkTarget(url)).toBeNull();
  },
);
