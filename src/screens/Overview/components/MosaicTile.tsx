import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { CheckInPhoto } from '@/components/CheckInPhoto';
import { openCheckInDetail } from '@/components/navigation';
import { Touchable } from '@/components/Touchable';
import type { CheckInWithTask } from '@/lib/checkIns/types';
import { formatDate, formatTime } from '@/lib/date/format';
import { useSetting } from '@/store/hooks';
import { RADIUS } from '@/theme';

export const MOSAIC_COLUMN_COUNT = 4;
export const TILE_PADDING = 1.5;
const INNER_RADIUS = 3;

/** A corner with no adjacent tile is a corner of the mosaic, and gets the radius of a card. */
function getCornerRadii(index: number, tileCount: number): ViewStyle {
  const columnIndex = index % MOSAIC_COLUMN_COUNT;
  const isTop = index < MOSAIC_COLUMN_COUNT;
  const isBottom = index + MOSAIC_COLUMN_COUNT >= tileCount;
  const isLeft = columnIndex === 0;
  const isRight = columnIndex === MOSAIC_COLUMN_COUNT - 1 || index === tileCount - 1;
  return {
    borderTopLeftRadius: isTop && isLeft ? RADIUS.card : INNER_RADIUS,
    borderTopRightRadius: isTop && isRight ? RADIUS.card : INNER_RADIUS,
    borderBottomLeftRadius: isBottom && isLeft ? RADIUS.card : INNER_RADIUS,
    borderBottomRightRadius: isBottom && isRight ? RADIUS.card : INNER_RADIUS,
  };
}

interface MosaicTileProps {
  checkIn: CheckInWithTask;
  index: number;
  /** The number of tiles in the whole mosaic, loaded or not. */
  tileCount: number;
}

export function MosaicTile({ checkIn, index, tileCount }: MosaicTileProps): ReactNode {
  const dateText = formatDate(checkIn.date, 'longWithYear');
  const timeText = formatTime(checkIn.startMin, useSetting('clockFormat'));

  return (
    <Touchable
      aria-label={`Check-in, ${checkIn.taskName}, ${dateText}, ${timeText}`}
      onPress={() => openCheckInDetail(checkIn.id)}
      style={styles.tile}
    >
      <CheckInPhoto
        photoPath={checkIn.photoPath}
        size="thumbnail"
        color={checkIn.color}
        style={[styles.photo, getCornerRadii(index, tileCount)]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { padding: TILE_PADDING },
  photo: { aspectRatio: 1 },
});
