import { deleteTask } from '@/commands/deleteTask';
import { setGoalPinned } from '@/commands/setGoalPinned';
import { updateTask } from '@/commands/updateTask';
import { listTasks } from '@/lib/tasks/sql';
import { listTaskSummaries, type TaskSummary } from '@/lib/tasks/taskSummaries';

import { api, createQueryFn, createReadFn } from '../api';

export const tasksApi = api.injectEndpoints({
  endpoints: (build) => ({
    listTasks: build.query({ queryFn: createReadFn(listTasks), providesTags: ['Task'] }),
    listTaskSummaries: build.query<TaskSummary[], undefined>({
      queryFn: createReadFn(listTaskSummaries),
      providesTags: ['Task', 'CheckIn'],
    }),
    setGoalPinned: build.mutation({
      queryFn: createQueryFn(setGoalPinned),
      invalidatesTags: ['Task'],
    }),
    updateTask: build.mutation({
      queryFn: createQueryFn(updateTask),
      invalidatesTags: ['Task'],
    }),
    deleteTask: build.mutation({
      queryFn: createQueryFn(deleteTask),
      invalidatesTags: ['Task', 'Schedule', 'CheckIn'],
    }),
  }),
});

export const {
  useListTasksQuery,
  useListTaskSummariesQuery,
  useSetGoalPinnedMutation,
  useUpdateTaskMutation,
  useDeleteTaskMutation,
} = tasksApi;
