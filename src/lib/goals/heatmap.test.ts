import { buildHeatmapCells } from './heatmap';
import type { HeatmapDay } from './types';

const SUNDAY = '2027-01-03';

function buildDoneDay(date: string, minutes: number): HeatmapDay {
  return { date, state: 'done', minutes };
}

it('has 53 columns from 2025-12-29 when weeks start on Monday', () => {
  const cells = buildHeatmapCells([], SUNDAY, 1);

  expect(cells[0]).toMatchObject({ date: '2025-12-29', columnIndex: 0, rowIndex: 0 });
  expect(cells.at(-1)).toMatchObject({ date: SUNDAY, columnIndex: 52, rowIndex: 6 });
});

it('has 53 columns from 2026-01-04 when weeks start on Sunday', () => {
  const cells = buildHeatmapCells([], SUNDAY, 0);

  expect(cells[0]).toMatchObject({ date: '2026-01-04', columnIndex: 0, rowIndex: 0 });
  expect(cells.at(-1)).toMatchObject({ date: SUNDAY, columnIndex: 52, rowIndex: 0 });
});

it('assigns levels in proportion to the largest cell', () => {
  const days = [
    buildDoneDay('2026-12-31', 15),
    buildDoneDay('2027-01-01', 60),
    buildDoneDay('2027-01-02', 120),
  ];

  const levels = buildHeatmapCells(days, SUNDAY, 1).map((cell) => cell.level);

  expect(levels.slice(-4)).toEqual([1, 2, 4, 0]);
});

it('excludes a day before the first column from the scale', () => {
  const days = [buildDoneDay('2026-01-03', 600), buildDoneDay(SUNDAY, 30)];

  expect(buildHeatmapCells(days, SUNDAY, 0).at(-1)?.level).toBe(4);
});
