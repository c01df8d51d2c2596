export type DataParamList = {
  Data: undefined;
  Restore: undefined;
};
