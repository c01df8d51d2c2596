import { CorrectionRulesScreen } from '../pages/correctionRules/CorrectionRulesScreen';
import { NewExpenseScreen } from '../pages/review/NewExpenseScreen';
import { ReceiptPhotoScreen } from '../pages/review/ReceiptPhotoScreen';
import { ReceiptReviewScreen } from '../pages/review/ReceiptReviewScreen';
import { ReceiptScannerScreen } from '../pages/scanner/ReceiptScannerScreen';
import { RootStack } from './RootStack';

export const RECEIPT_ROUTES = (
  <>
    <RootStack.Screen name="ReceiptReview" component={ReceiptReviewScreen} />
    <RootStack.Screen name="NewExpense" component={NewExpenseScreen} />
    <RootStack.Screen
      name="ReceiptPhoto"
      component={ReceiptPhotoScreen}
      // The back swipe would compete with panning the zoomed photo.
      options={{ animation: 'fade', gestureEnabled: false }}
    />
    <RootStack.Screen
      name="ReceiptScanner"
      component={ReceiptScannerScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <RootStack.Screen name="CorrectionRules" component={CorrectionRulesScreen} />
  </>
);
