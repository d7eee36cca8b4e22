import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ItemArt } from '@/components/ItemArt';
import { RarityGlow } from '@/components/ItemShowcase/RarityGlow';
import { Touchable } from '@/components/Touchable';
import { findItemDef, type ItemDef } from '@/lib/rewards/catalogue';
import { RARITY_LABELS } from '@/lib/rewards/rarity';
import type { BoxIndex, RewardPick } from '@/lib/rewards/types';
import { createStyleHook, RADIUS } from '@/theme';

import { BoxBack, BoxCanvas, BoxFront, ClosedBox } from './BoxArt';
import { BoxRow, formatBoxName } from './BoxRow';

const ART_SIZE = 80;

function LockedBox({ boxIndex }: { boxIndex: BoxIndex }): ReactNode {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatBoxName(boxIndex)}, locked`}
      style={styles.box}
    >
      <ClosedBox boxIndex={boxIndex} isDimmed />
      <View style={styles.lock}>
        <Icon icon={Lock} color="onSurfaceVariant" size={16} />
      </View>
    </View>
  );
}

function OpenedBox({ boxIndex, item }: { boxIndex: BoxIndex; item: ItemDef }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${item.name}, ${RARITY_LABELS[item.rarity]}`}
      onPress={() => router.navigate(`/item/${item.id}`)}
      style={styles.box}
    >
      <RarityGlow rarity={item.rarity} artSize={ART_SIZE * 1.3} />
      <BoxCanvas>
        <BoxBack />
      </BoxCanvas>
      <View style={styles.art}>
        <ItemArt item={item} size={ART_SIZE} />
      </View>
      <BoxCanvas>
        <BoxFront boxIndex={boxIndex} />
      </BoxCanvas>
    </Touchable>
  );
}

/** The boxes after today's pick: the picked one shows its item, and the others are locked. */
export function LockedBoxes({ rewardPick }: { rewardPick: RewardPick }): ReactNode {
  const item = findItemDef(rewardPick.itemId);

  return (
    <BoxRow
      title={item ? `You found the ${item.name}` : 'Today’s box is open'}
      message="The boxes are locked until tomorrow."
      renderBox={(boxIndex) =>
        item && boxIndex === rewardPick.boxIndex ? (
          <OpenedBox boxIndex={boxIndex} item={item} />
        ) : (
          <LockedBox boxIndex={boxIndex} />
        )
      }
    />
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  box: { position: 'absolute', inset: 0, alignItems: 'center' },
  art: { position: 'absolute', bottom: '34%' },
  lock: {
    position: 'absolute',
    bottom: '22%',
    padding: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
}));
