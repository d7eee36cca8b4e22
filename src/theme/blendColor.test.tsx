import { blendColor } from '.';

describe('blendColor', () => {
  it('weights each channel by opacity', () => {
    expect(blendColor('#FF0064', 0.2, '#00FFC8')).toBe('rgb(51, 204, 180)');
  });
});
