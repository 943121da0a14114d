import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/Text';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { spacing } from '@/lib/theme';

import { useStyles } from './style';

const ANIMATION = { duration: 220 };

interface SheetProps {
  title: string;
  message?: string;
  /** Must unmount the sheet. Called on a drag down, a backdrop tap or Android's back button. */
  onClose: () => void;
  /** False for content with its own vertical gestures, such as a picker wheel. */
  isContentDraggable?: boolean;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel="Dismiss"
    />
  );
}

/** A bottom sheet for a short choice. It is open for as long as it is mounted. */
export function Sheet({
  title,
  message,
  onClose,
  isContentDraggable = true,
  children,
}: SheetProps) {
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(true);
  const [isOpening, setIsOpening] = useState(false);

  // The second tap of a double tap on the opener must not hit a choice that slides past it.
  function ignoreTouchesWhileOpening(fromIndex: number) {
    if (fromIndex >= 0) return;
    setIsOpening(true);
    setTimeout(() => setIsOpening(false), ANIMATION.duration);
  }

  useAndroidBackButton(onClose);
  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      // Also fires when the exit animation of an unmounted sheet ends, when another may be open.
      onDismiss={() => isMountedRef.current && onClose()}
      stackBehavior="push"
      enableContentPanningGesture={isContentDraggable}
      animationConfigs={ANIMATION}
      onAnimate={ignoreTouchesWhileOpening}
      topInset={safeArea.top + spacing.lg}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      // An accessible container would hide the sheet's controls from VoiceOver.
      accessible={false}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[
            styles.content,
            isOpening && styles.untouchable,
            { paddingBottom: safeArea.bottom + spacing.lg },
          ]}
        >
          <View style={styles.heading}>
            <Text role="heading" variant="subtitle">
              {title}
            </Text>
            {message ? <Text color="textSecondary">{message}</Text> : null}
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
