import { createAsyncThunk, createSlice } from '@reduxjs/toolkit';
import station from '@station';
import type { ScheduleSnapshot } from '@customTypes/schedule';
import { downloadListing } from '@services/listing/download';

export interface ScheduleState {
  snapshot: ScheduleSnapshot | null;
  refresh: 'untried' | 'running' | 'finished';
}

export const refreshSchedule = createAsyncThunk(
  'schedule/refresh',
  () => downloadListing(station),
  {
    condition: (_nothing: void, { getState }) =>
      (getState() as { schedule: ScheduleState }).schedule.refresh !==
      'running',
  },
);

const initialState: ScheduleState = { snapshot: null, refresh: 'untried' };

export const scheduleSlice = createSlice({
  name: 'schedule',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(refreshSchedule.pending, state => ({
        ...state,
        refresh: 'running',
      }))
      .addCase(refreshSchedule.fulfilled, (state, { payload }) => {
        state.refresh = 'finished';
        if ('snapshot' in payload) {
          state.snapshot = payload.snapshot;
        }
      }),
});
