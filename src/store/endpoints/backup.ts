import type { DataReplacement } from '@/commands/common/replaceAllData';
import { deleteAllData } from '@/commands/deleteAllData';
import { exportBackup } from '@/commands/exportBackup';
import { commitImport } from '@/commands/importBackup/commitImport';
import { discardImport } from '@/commands/importBackup/stagedImport';
import { stageImport } from '@/commands/importBackup/stageImport';
import { type DataSummary, getStoredDataSummary } from '@/lib/backup/dataSummary';
import { type ExportStatus, getExportStatus } from '@/lib/backup/exportStatus';
import type { Services } from '@/services';
import type { PickedDocument } from '@/services/DocumentPicker';

import { api, createQueryFn, createReadFn, TAG_TYPES } from '../api';
import { applyReplacement } from '../applyReplacement';
import type { AppDispatch } from '../types';

/** Adapts a command that replaces all data to a `queryFn` that also updates the store. */
function createReplacementFn<Argument>(
  replaceData: (services: Services, argument: Argument) => Promise<DataReplacement>,
): ReturnType<typeof createQueryFn<Argument, null>> {
  return (argument, queryApi) => {
    const dispatch = queryApi.dispatch as AppDispatch;
    const queryFn = createQueryFn(async (services) => {
      await dispatch(applyReplacement(await replaceData(services, argument)));
      return null;
    });
    return queryFn(argument, queryApi);
  };
}

export const backupApi = api.injectEndpoints({
  endpoints: (build) => ({
    getExportStatus: build.query<ExportStatus, undefined>({
      queryFn: createReadFn(getExportStatus),
      providesTags: ['Backup', 'CheckIn'],
    }),
    getStoredDataSummary: build.query<DataSummary, undefined>({
      queryFn: createReadFn(getStoredDataSummary),
      providesTags: ['CheckIn', 'Task'],
    }),
    exportBackup: build.mutation({
      queryFn: createQueryFn(exportBackup),
      invalidatesTags: ['Backup'],
    }),
    pickArchive: build.mutation<PickedDocument | null, undefined>({
      queryFn: createQueryFn(({ documentPicker }) => documentPicker.pickArchive()),
    }),
    stageImport: build.mutation({ queryFn: createQueryFn(stageImport) }),
    discardImport: build.mutation({ queryFn: createQueryFn(discardImport) }),
    commitImport: build.mutation({
      queryFn: createReplacementFn(commitImport),
      invalidatesTags: TAG_TYPES,
    }),
    deleteAllData: build.mutation<null, undefined>({
      queryFn: createReplacementFn(deleteAllData),
      invalidatesTags: TAG_TYPES,
    }),
  }),
});

export const {
  useGetExportStatusQuery,
  useGetStoredDataSummaryQuery,
  useExportBackupMutation,
  usePickArchiveMutation,
  useStageImportMutation,
  useDiscardImportMutation,
  useCommitImportMutation,
  useDeleteAllDataMutation,
} = backupApi;
