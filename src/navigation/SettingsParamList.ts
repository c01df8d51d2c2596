import type { IsoMonth } from '../domain/calendar/IsoMonth';
import type { CategoryKind } from '../domain/catalog/Category';

/** Without `id`, the editor creates an item. */
type CatalogEditorParams = { id?: string };

/** Names the period to edit. Without it, the editor changes the rates that apply today. */
export type RateEditorParams = { startMonth: IsoMonth } | undefined;

export type SettingsParamList = {
  Categories: undefined;
  CategoryEditor: CatalogEditorParams & { kind: CategoryKind };
  DayTypes: undefined;
  DayTypeEditor: CatalogEditorParams;
  Shortcuts: undefined;
  ShortcutEditor: CatalogEditorParams;
  Places: undefined;
  PlaceEditor: CatalogEditorParams;
  Reimbursement: RateEditorParams;
  RatePeriods: undefined;
  Mileage: undefined;
  MileageTiers: RateEditorParams;
  MileageYear: { year: number };
  ClaimCurrency: RateEditorParams;
  ReportDetails: undefined;
  LanguageAndCurrency: undefined;
  Reminders: undefined;
  Appearance: undefined;
  About: undefined;
};
