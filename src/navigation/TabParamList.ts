export type TabParamList = {
  Today: undefined;
  Month: undefined;
  Receipts: undefined;
  Preview: undefined;
  Settings: undefined;
};
