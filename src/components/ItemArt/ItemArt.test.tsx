import { render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { ThemeProvider } from 'react-native-paper';

import { ITEM_DEFS, type ItemDef } from '@/lib/rewards/catalogue';
import { DARK_THEME } from '@/theme';

import { ItemArt } from '.';
import { ART_SOURCES } from './artSources';

const item = ITEM_DEFS[0] as ItemDef;

function getTintColor() {
  return screen.UNSAFE_getByType(Image).props.tintColor;
}

describe('ItemArt', () => {
  it('has a bundled image for every item', () => {
    expect(ITEM_DEFS.filter(({ art }) => ART_SOURCES[art] === undefined)).toEqual([]);
  });

  it('applies no tint by default', () => {
    render(<ItemArt item={item} size={80} />);

    expect(getTintColor()).toBeNull();
  });

  it('tints a silhouette with the colour of the current theme', () => {
    render(
      <ThemeProvider theme={DARK_THEME}>
        <ItemArt item={item} size={80} isSilhouette />
      </ThemeProvider>,
    );

    expect(getTintColor()).toBe(DARK_THEME.colors.silhouette);
  });
});
