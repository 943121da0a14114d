import { use, type ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ScreenInsetsContext } from '@/components/Screen/screenInsets';
import { spacing } from '@/lib/theme';

import { styles } from './style';

interface ScrollContentProps {
  gap?: keyof typeof spacing;
  children: ReactNode;
}

/** The scrolling body of a `Screen`. It keeps the focused field above the keyboard and footer. */
export function ScrollContent({ gap = 'md', children }: ScrollContentProps) {
  const { bottomPadding, footerHeight } = use(ScreenInsetsContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + spacing.xl}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { gap: spacing[gap], paddingBottom: bottomPadding }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
