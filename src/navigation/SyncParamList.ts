export type SyncParamList = {
  Sync: undefined;
  AddDevice: undefined;
  JoinSync: undefined;
};
