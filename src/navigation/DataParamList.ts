export type DataParamList = {
  Data: undefined;
  Restore: undefined;
  Reminders: undefined;
};
