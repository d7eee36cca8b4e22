import countBy from 'lodash/countBy';
import minBy from 'lodash/minBy';

/** White text has a contrast ratio of at least 4.5 on each colour. */
export const TASK_COLORS = [
  { name: 'Green', hex: '#377D63' },
  { name: 'Blue', hex: '#3F6FB5' },
  { name: 'Rust', hex: '#B95527' },
  { name: 'Plum', hex: '#8E5A9E' },
  { name: 'Rose', hex: '#BC4B6A' },
  { name: 'Teal', hex: '#237C87' },
  { name: 'Olive', hex: '#67792E' },
  { name: 'Indigo', hex: '#5B5FC0' },
  { name: 'Clay', hex: '#96674A' },
  { name: 'Slate', hex: '#66727F' },
] as const;

export function getLeastUsedColor(tasks: readonly { color: string }[]): string {
  const taskCountByColor = countBy(tasks, 'color');
  return (minBy(TASK_COLORS, ({ hex }) => taskCountByColor[hex] ?? 0) ?? TASK_COLORS[0]).hex;
}
