import { CategoryEditorScreen } from '../pages/catalog/editor/CategoryEditorScreen';
import { DayTypeEditorScreen } from '../pages/catalog/editor/DayTypeEditorScreen';
import { PlaceEditorScreen } from '../pages/catalog/editor/PlaceEditorScreen';
import { ShortcutEditorScreen } from '../pages/catalog/editor/ShortcutEditorScreen';
import { CategoriesScreen } from '../pages/catalog/list/CategoriesScreen';
import { DayTypesScreen } from '../pages/catalog/list/DayTypesScreen';
import { PlacesScreen } from '../pages/catalog/list/PlacesScreen';
import { ShortcutsScreen } from '../pages/catalog/list/ShortcutsScreen';
import { ClaimCurrencyScreen } from '../pages/rates/ClaimCurrencyScreen';
import { RatePeriodsScreen } from '../pages/rates/RatePeriodsScreen';
import { ReimbursementScreen } from '../pages/rates/ReimbursementScreen';
import { MileageScreen } from '../pages/rates/mileage/MileageScreen';
import { MileageTiersScreen } from '../pages/rates/mileage/MileageTiersScreen';
import { MileageYearScreen } from '../pages/rates/mileage/MileageYearScreen';
import { RemindersScreen } from '../pages/reminders/RemindersScreen';
import { AboutScreen } from '../pages/settings/AboutScreen';
import { AppearanceScreen } from '../pages/settings/AppearanceScreen';
import { LanguageAndCurrencyScreen } from '../pages/settings/LanguageAndCurrencyScreen';
import { ReportDetailsScreen } from '../pages/settings/ReportDetailsScreen';
import { RootStack } from './RootStack';

export const SETTINGS_ROUTES = (
  <>
    <RootStack.Screen name="Categories" component={CategoriesScreen} />
    <RootStack.Screen name="CategoryEditor" component={CategoryEditorScreen} />
    <RootStack.Screen name="DayTypes" component={DayTypesScreen} />
    <RootStack.Screen name="DayTypeEditor" component={DayTypeEditorScreen} />
    <RootStack.Screen name="Shortcuts" component={ShortcutsScreen} />
    <RootStack.Screen name="ShortcutEditor" component={ShortcutEditorScreen} />
    <RootStack.Screen name="Places" component={PlacesScreen} />
    <RootStack.Screen name="PlaceEditor" component={PlaceEditorScreen} />
    <RootStack.Screen name="Reimbursement" component={ReimbursementScreen} />
    <RootStack.Screen name="RatePeriods" component={RatePeriodsScreen} />
    <RootStack.Screen name="Mileage" component={MileageScreen} />
    <RootStack.Screen name="MileageTiers" component={MileageTiersScreen} />
    <RootStack.Screen name="MileageYear" component={MileageYearScreen} />
    <RootStack.Screen name="ClaimCurrency" component={ClaimCurrencyScreen} />
    <RootStack.Screen name="ReportDetails" component={ReportDetailsScreen} />
    <RootStack.Screen name="LanguageAndCurrency" component={LanguageAndCurrencyScreen} />
    <RootStack.Screen name="Reminders" component={RemindersScreen} />
    <RootStack.Screen name="Appearance" component={AppearanceScreen} />
    <RootStack.Screen name="About" component={AboutScreen} />
  </>
);
