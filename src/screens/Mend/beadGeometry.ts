import meanBy from 'lodash/meanBy';

type Point = readonly [x: number, y: number];

/** The size of the scene in path units. Its origin is the centre of the cracked bead. */
export const SCENE_WIDTH = 400;
export const SCENE_HEIGHT = 280;
export const BEAD_RADIUS = 100;
/** The beads of the previous and the next scheduled day. */
export const ADJACENT_BEAD = { distance: 156, radius: 28 };

function parsePoints(points: string): Point[] {
  return points.split(' ').map((point) => {
    const [x, y] = point.split(',');
    return [Number(x), Number(y)];
  });
}

/** Each crack is a polyline between junctions or the rim, in the direction of the gold's flow. */
const CRACKS = {
  left: parsePoints('-100,0 -86,-6 -78,-3 -68,3 -58,-5 -44,-10'),
  centerLeft: parsePoints('-44,-10 -30,-4 -16,-11 -8,-3 4,6'),
  centerRight: parsePoints('4,6 20,3 34,13 43,7 52,4'),
  right: parsePoints('52,4 68,-6 77,-3 86,3 100,0'),
  topLeft: parsePoints('-44,-10 -39,-30 -46,-46 -38,-57 -33,-68 -35,-80 -28,-96'),
  topRight: parsePoints('52,4 45,-12 43,-25 53,-40 49,-58 56,-68 60,-80'),
  bottom: parsePoints('4,6 1,18 -4,28 8,44'),
  bottomLeft: parsePoints('8,44 1,54 -9,62 -13,79 -23,87 -28,96'),
  bottomRight: parsePoints('8,44 19,50 31,52 40,68 52,72 60,80'),
};
const { left, centerLeft, centerRight, right, topLeft, topRight, bottom, bottomLeft, bottomRight } =
  CRACKS;

/** A crack that ends inside a shard. */
const SURFACE_CRACK = parsePoints('-44,-10 -30,-4 -36,12 -48,21 -52,36');

function toPolylinePath(cracks: Point[][]): string {
  return `M${cracks.flat().join('L')}`;
}

function reversePoints(...cracks: Point[][]): Point[] {
  return cracks.flat().reverse();
}

/**
 * One subpath from the left rim to each other end. A dash pattern restarts on each subpath, so a
 * single dash offset moves the gold along every branch at one speed.
 */
export const SEAM_PATH = [
  [left, topLeft],
  [left, SURFACE_CRACK],
  [left, centerLeft, bottom, bottomLeft],
  [left, centerLeft, bottom, bottomRight],
  [left, centerLeft, centerRight, topRight],
  [left, centerLeft, centerRight, right],
]
  .map(toPolylinePath)
  .join('');

/** At least the length of the longest subpath of `SEAM_PATH`. */
export const SEAM_LENGTH = 270;

/** The regions between the cracks. Each outline goes from rim to rim and returns along the rim. */
export const SHARDS = [
  [left, topLeft],
  [reversePoints(topLeft), centerLeft, centerRight, topRight],
  [reversePoints(topRight), right],
  [reversePoints(centerRight, right), bottom, bottomRight],
  [reversePoints(bottomRight), bottomLeft],
  [reversePoints(left, centerLeft, bottom, bottomLeft)],
].map((cracks) => {
  const points = cracks.flat();
  const rimPoints = [...points.slice(0, 1), ...points.slice(-1)];
  return {
    path: `${toPolylinePath(cracks)}A${BEAD_RADIUS} ${BEAD_RADIUS} 0 0 0 ${String(points[0])}Z`,
    /** The direction from the bead's centre, in radians. */
    angle: Math.atan2(
      meanBy(rimPoints, ([, y]) => y),
      meanBy(rimPoints, ([x]) => x),
    ),
  };
});
