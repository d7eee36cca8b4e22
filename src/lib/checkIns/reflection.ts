import { cleanText, countCodePoints } from '@/lib/text';

export const REFLECTION_MAX_LENGTH = 280;

export function isValidReflection(reflection: string): boolean {
  const length = countCodePoints(cleanText(reflection));
  return length >= 1 && length <= REFLECTION_MAX_LENGTH;
}
