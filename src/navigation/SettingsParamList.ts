export type SettingsParamList = {
  ReportDetails: undefined;
  Reimbursement: undefined;
  Mileage: undefined;
  DayTypes: undefined;
};
