import { PrivacyScreen } from '~/screens/Legal/PrivacyScreen';
import { TermsScreen } from '~/screens/Legal/TermsScreen';
import { PaywallScreen } from '~/screens/Paywall/PaywallScreen';

import type { StackRoute } from './StackRoute';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Paywall: { reason: 'medicationLimit' } | undefined;
      Privacy: undefined;
      Terms: undefined;
    }
  }
}

export const paywallRoutes: StackRoute[] = [
  { name: 'Paywall', component: PaywallScreen, transition: 'sheet' },
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'Terms', component: TermsScreen },
];
