import { suggestTimeRange } from './freeSlots';

const NOW = new Date('2027-02-01T14:20');

it('suggests an hour from the current slot today', () => {
  expect(suggestTimeRange([], '2027-02-01', NOW)).toEqual({ startMin: 855, endMin: 915 });
});

it('suggests the first free hour from 09:00 on another date', () => {
  const blocks = [{ startMin: 570, endMin: 630 }];

  expect(suggestTimeRange(blocks, '2027-02-02', NOW)).toEqual({ startMin: 630, endMin: 690 });
});

it('suggests one slot when no hour remains', () => {
  expect(suggestTimeRange([], '2027-02-01', new Date('2027-02-01T23:50'))).toEqual({
    startMin: 1425,
    endMin: 1440,
  });
});
