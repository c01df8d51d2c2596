export const RECEIPT_ROUTES = <></>;
