import { getPhotoDirectory, getPhotoFilePaths } from '@/lib/checkIns/photoFiles';
import { isValidReflection, REFLECTION_MAX_LENGTH } from '@/lib/checkIns/reflection';
import { AppError } from '@/lib/errors/AppError';
import { cleanText, countCodePoints } from '@/lib/text';
import type { Services } from '@/services';

import {
  deleteMarkedFiles,
  markFilesForDeletion,
  unmarkFilesForDeletion,
} from '../common/pendingFileDeletions';
import { insertCheckIn, type SaveCheckInResult } from './insertCheckIn';
import { type PhotoInput, writePhotoFiles } from './writePhotoFiles';

export interface SaveCheckInRequest {
  occurrenceId: string;
  reflection: string;
  photo: PhotoInput | null;
}

export async function saveCheckIn(
  services: Services,
  request: SaveCheckInRequest,
): Promise<SaveCheckInResult> {
  const { clock, database } = services;
  const reflection = cleanText(request.reflection);
  if (!isValidReflection(reflection)) {
    throw new AppError(
      { code: 'invalid_reflection' },
      `reflection length (${countCodePoints(reflection)}) must be 1 to ${REFLECTION_MAX_LENGTH}`,
    );
  }

  const id = services.random.createUuid();
  const createdAt = clock.getNow().toISOString();
  const fields = { id, occurrenceId: request.occurrenceId, reflection, photoPath: null, createdAt };
  if (!request.photo) {
    return database.runTransaction((executor) => insertCheckIn(executor, clock.getNow(), fields));
  }

  const photoPath = `${id}.jpg`;
  const pathsBySize = getPhotoFilePaths(await database.runExclusive(getPhotoDirectory), photoPath);
  const paths = Object.values(pathsBySize);
  await database.runExclusive((executor) => markFilesForDeletion(executor, paths));
  try {
    await writePhotoFiles(services, request.photo, pathsBySize);
    return await database.runTransaction(async (executor) => {
      await unmarkFilesForDeletion(executor, paths);
      return insertCheckIn(executor, clock.getNow(), { ...fields, photoPath });
    });
  } catch (error) {
    await deleteMarkedFiles(services, paths);
    throw error;
  }
}
