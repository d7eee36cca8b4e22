import { getDraggedRange } from './dragRange';

it.each([
  ['snaps a created range to the nearest slots', 'create', [538, 538], 65, [540, 600]],
  ['orders a range that is created upwards', 'create', [600, 600], -60, [540, 600]],
  ['creates one slot without movement', 'create', [540, 540], 0, [540, 555]],
  ['creates the last slot from 24:00', 'create', [1440, 1440], 30, [1425, 1440]],
  ['keeps the duration of a moved range', 'move', [540, 600], 38, [585, 645]],
  ['stops a move at 00:00', 'move', [30, 90], -300, [0, 60]],
  ['stops a move at 24:00', 'move', [1320, 1380], 300, [1380, 1440]],
  ['keeps one slot when the start passes the end', 'resizeStart', [540, 600], 120, [585, 600]],
  ['keeps one slot when the end passes the start', 'resizeEnd', [540, 600], -120, [540, 555]],
])('%s', (_, mode, [startMin, endMin], deltaMinutes, expected) => {
  const range = getDraggedRange(mode, { startMin, endMin }, deltaMinutes);

  expect([range.startMin, range.endMin]).toEqual(expected);
});
