const EDGE_LENGTH = 360;

/** Sky, sun, then three hills from far to near. */
const SCENE_PALETTES = [
  ['#F6D6AE', '#FFF3DA', '#DB9A76', '#96645F', '#55404F'],
  ['#F1C7C2', '#FFF1E2', '#C08AA5', '#80648F', '#474066'],
  ['#CFE3EA', '#FFFFFF', '#8FB5AC', '#568A79', '#2C584A'],
  ['#E9E6C4', '#FFFCE8', '#B7BE80', '#829655', '#4D6539'],
  ['#3B4572', '#F4E7B5', '#2F3A63', '#232C4F', '#171D38'],
  ['#FBE3B8', '#F4A261', '#E0B07C', '#B9805A', '#7C5240'],
  ['#D9E4F5', '#FFF8E7', '#9DB4D8', '#6784B5', '#3C5482'],
] as const;

async function drawLandscape(
  [skyColor, sunColor, ...hillColors]: (typeof SCENE_PALETTES)[number],
  sceneIndex: number,
): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(EDGE_LENGTH, EDGE_LENGTH);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('OffscreenCanvas has no 2d context');

  context.fillStyle = skyColor;
  context.fillRect(0, 0, EDGE_LENGTH, EDGE_LENGTH);
  context.fillStyle = sunColor;
  context.arc(80 + ((sceneIndex * 83) % 200), 90 + ((sceneIndex * 17) % 40), 32, 0, 2 * Math.PI);
  context.fill();

  hillColors.forEach((hillColor, hillIndex) => {
    context.beginPath();
    context.moveTo(0, EDGE_LENGTH);
    for (let x = 0; x <= EDGE_LENGTH; x += 4) {
      context.lineTo(x, 195 + hillIndex * 48 + 18 * Math.sin(x / 55 + sceneIndex + hillIndex * 2));
    }
    context.lineTo(EDGE_LENGTH, EDGE_LENGTH);
    context.fillStyle = hillColor;
    context.fill();
  });

  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
  return new Uint8Array(await blob.arrayBuffer());
}

/** Returns JPEG landscapes for the scenarios' check-ins. */
export function drawSamplePhotos(): Promise<Uint8Array[]> {
  return Promise.all(SCENE_PALETTES.map(drawLandscape));
}
