export type SyncParamList = {
  Sync: undefined;
  JoinSync: undefined;
};
