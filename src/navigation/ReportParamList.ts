export type ReportParamList = {
  Archives: undefined;
};
