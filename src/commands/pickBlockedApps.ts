import { AppError } from '@/lib/errors/AppError';
import type { Services } from '@/services';

/** Opens the system picker and returns the new selection, or `selectedTokens` if it is cancelled. */
export async function pickBlockedApps(
  { blocker }: Services,
  selectedTokens: string[],
): Promise<string[]> {
  const tokens = (await blocker.pickApps(selectedTokens)) ?? selectedTokens;
  const limit = blocker.maxAppCount;
  if (limit !== null && tokens.length > limit) {
    throw new AppError(
      { code: 'blocked_app_limit', limit },
      `token count (${tokens.length}) exceeds maxAppCount (${limit})`,
    );
  }
  return tokens;
}
