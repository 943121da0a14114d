import type { CoparentProfile } from '@/lib/domain/coparenting/coparent';
import type { NightSwap } from '@/lib/domain/coparenting/swaps';
import type { IsoDate } from '@/lib/domain/dates';
import { MODAL_OPTIONS, RootStack } from '@/navigation/rootStack';

import { CoparentCostEditorScreen } from './CoparentCostEditorScreen';
import { CoparentEditorScreen } from './CoparentEditorScreen';
import { CoparentingScreen } from './CoparentingScreen';
import { PatternEditorScreen } from './PatternEditorScreen';
import { PaymentEditorScreen } from './PaymentEditorScreen';
import { StatementScreen } from './StatementScreen';
import { SwapEditorScreen } from './SwapEditorScreen';

export type CoparentingRoutes = {
  Coparenting: { section?: 'schedule' | 'costs' } | undefined;
  CoparentEditor: { coparent: CoparentProfile } | undefined;
  PatternEditor: { coparent: CoparentProfile };
  SwapEditor: { coparent: CoparentProfile; initialSwap: NightSwap; minimumDate: IsoDate };
  CoparentCostEditor: { coparent: CoparentProfile; costId?: string };
  PaymentEditor: { coparent: CoparentProfile; paymentId?: string };
  Statement: { coparent: CoparentProfile };
};

export const coparentingScreens = (
  <>
    <RootStack.Screen name="Coparenting" component={CoparentingScreen} />
    <RootStack.Screen name="Statement" component={StatementScreen} />
    <RootStack.Group screenOptions={MODAL_OPTIONS}>
      <RootStack.Screen name="CoparentEditor" component={CoparentEditorScreen} />
      <RootStack.Screen name="PatternEditor" component={PatternEditorScreen} />
      <RootStack.Screen name="SwapEditor" component={SwapEditorScreen} />
      <RootStack.Screen name="CoparentCostEditor" component={CoparentCostEditorScreen} />
      <RootStack.Screen name="PaymentEditor" component={PaymentEditorScreen} />
    </RootStack.Group>
  </>
);
