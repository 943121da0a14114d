import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonProps } from '@/components/Button';
import { Scrim } from '@/components/Scrim';
import { spacing } from '@/lib/theme';

import { Glow } from './Glow';
import { ScreenInsetsContext } from './screenInsets';
import { FLOATING_BUTTON_CLEARANCE, useStyles } from './style';
import { ToastHost } from './ToastHost';

interface ScreenProps {
  /** A `TabHeader` or `StackHeader`. */
  header?: ReactNode;
  /** A `ScrollContent` or `GroupedList`, which scrolls clear of everything at the bottom. */
  children: ReactNode;
  /** Pinned to the bottom of a stack screen, and above the keyboard while it is open. */
  footer?: ReactNode;
  floatingButton?: Pick<ButtonProps, 'label' | 'aria-label' | 'onPress'>;
}

export function Screen({ header, children, footer, floatingButton }: ScreenProps) {
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const bottomBarHeight = use(BottomTabBarHeightContext) ?? safeArea.bottom;
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);

  const footerHeight = footer ? measuredFooterHeight : 0;
  const buttonClearance = floatingButton ? FLOATING_BUTTON_CLEARANCE : 0;
  const coveredHeight = (footer ? 0 : bottomBarHeight) + buttonClearance;

  return (
    <View style={[styles.screen, { paddingTop: safeArea.top }]}>
      <Glow />
      {header}
      <ScreenInsetsContext value={{ bottomPadding: coveredHeight + spacing.xl, footerHeight }}>
        <View style={styles.body}>{children}</View>
      </ScreenInsetsContext>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: safeArea.bottom }}
          onLayout={({ nativeEvent }) => setMeasuredFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: safeArea.bottom + spacing.md }]}
        >
          <Scrim overhang={spacing.lg} fadeHeight={spacing.lg} />
          {footer}
        </KeyboardStickyView>
      ) : null}
      {floatingButton && (
        <Button
          icon="add"
          style={[
            styles.floatingButton,
            { bottom: (footerHeight || bottomBarHeight) + spacing.md },
          ]}
          {...floatingButton}
        />
      )}
      <ToastHost bottom={footerHeight + coveredHeight + spacing.md} />
    </View>
  );
}
