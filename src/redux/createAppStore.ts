import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { toIsoDate } from '../domain/calendar/IsoDate';
import type { AppServices } from '../services/AppServices';
import { databaseApi } from './databaseApi';
import { calendarSlice, setToday } from './slices/calendarSlice';
import { dayEditsSlice } from './slices/dayEditsSlice';

const rootReducer = combineSlices(databaseApi, calendarSlice, dayEditsSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, AppServices, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: AppServices): AppStore {
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      // The two development checks traverse every cached report on each keystroke.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(databaseApi.middleware),
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  store.dispatch(setToday(toIsoDate(services.adapters.clock.getCurrentTime())));
  return store;
}
