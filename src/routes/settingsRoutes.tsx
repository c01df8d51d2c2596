import { ClaimCurrencyScreen } from '../pages/rates/ClaimCurrencyScreen';
import { RatePeriodsScreen } from '../pages/rates/RatePeriodsScreen';
import { ReimbursementScreen } from '../pages/rates/ReimbursementScreen';
import { MileageScreen } from '../pages/rates/mileage/MileageScreen';
import { MileageTiersScreen } from '../pages/rates/mileage/MileageTiersScreen';
import { MileageYearScreen } from '../pages/rates/mileage/MileageYearScreen';
import { AboutScreen } from '../pages/settings/AboutScreen';
import { AppearanceScreen } from '../pages/settings/AppearanceScreen';
import { LanguageAndCurrencyScreen } from '../pages/settings/LanguageAndCurrencyScreen';
import { ReportDetailsScreen } from '../pages/settings/ReportDetailsScreen';
import { RootStack } from './RootStack';

export const SETTINGS_ROUTES = (
  <>
    <RootStack.Screen name="Reimbursement" component={ReimbursementScreen} />
    <RootStack.Screen name="RatePeriods" component={RatePeriodsScreen} />
    <RootStack.Screen name="Mileage" component={MileageScreen} />
    <RootStack.Screen name="MileageTiers" component={MileageTiersScreen} />
    <RootStack.Screen name="MileageYear" component={MileageYearScreen} />
    <RootStack.Screen name="ClaimCurrency" component={ClaimCurrencyScreen} />
    <RootStack.Screen name="ReportDetails" component={ReportDetailsScreen} />
    <RootStack.Screen name="LanguageAndCurrency" component={LanguageAndCurrencyScreen} />
    <RootStack.Screen name="Appearance" component={AppearanceScreen} />
    <RootStack.Screen name="About" component={AboutScreen} />
  </>
);
