import type { IsoMonth } from '../domain/calendar/IsoMonth';

export type ReportParamList = {
  Archives: undefined;
  ArchivedReport: { month: IsoMonth };
  Visuals: { month: IsoMonth };
};
