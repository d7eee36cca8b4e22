/** The colours of the drawn photographs in illustrations, equal in both themes. */
export const LANDSCAPE_PALETTES = {
  dawn: {
    sky: '#F3C795',
    horizon: '#FCEBCF',
    sun: '#FFF8E6',
    hills: ['#DB9A76', '#96645F', '#55404F'],
  },
  noon: {
    sky: '#B4D4E2',
    horizon: '#EDF4EC',
    sun: '#FFFFFF',
    hills: ['#8FB5AC', '#568A79', '#2C584A'],
  },
  dusk: {
    sky: '#E3ADB7',
    horizon: '#FBE0CF',
    sun: '#FFF3E4',
    hills: ['#C08AA5', '#80648F', '#474066'],
  },
};

export type LandscapeName = keyof typeof LANDSCAPE_PALETTES;
