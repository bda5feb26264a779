import {createDonutSlices} from './createDonutSlices';

test.each([
  [6, {name: 'Performer 6', photoCount: 2}],
  [71, {name: 'Others', photoCount: 132}],
])('ends the six slices of %i performers with %j', (performerCount, expectedLastSlice) => {
  const ranking = Array.from({length: performerCount}, (_, index) => ({name: `Performer ${index + 1}`, photoCount: 2}));

  const slices = createDonutSlices(ranking, {name: 'Others'});

  expect(slices.slice(5)).toEqual([expectedLastSlice]);
});
