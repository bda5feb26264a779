import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {use, useCallback, useEffect, useEffectEvent, useRef, type FC, type PropsWithChildren} from 'react';
import {BackHandler, Keyboard, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RegisterSheetContext} from '@/components/providers/SheetProvider/SheetProvider';
import {ANIMATION_DURATION_MS, GUTTER} from '@/utils/theme/tokens';
import {hideToast} from '@/utils/toast';
import {IsInSheetContext} from '../IsInSheetContext';
import {SheetBackground} from './SheetBackground';
import {SheetHandle} from './SheetHandle';
import {SheetHeader} from './SheetHeader';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = {duration: ANIMATION_DURATION_MS};

export interface SheetModalProps extends PropsWithChildren {
  title: string;
  closeLabel: string;
  onClose: () => void;
  /** For content with a virtualized list of its own. Otherwise the sheet fits its content and scrolls it. */
  isFullHeight?: boolean;
  /** Ignores a swipe down and a tap on the backdrop, so that `onClose` can decline to close. */
  isLocked: boolean;
  /** Set to `false` for content that handles vertical drags itself. */
  isContentDraggable?: boolean;
  backdropOpacity?: number;
}

/** Presents itself on mount. On unmount the library keeps the last content for the exit animation. */
export const SheetModal: FC<SheetModalProps> = ({
  title,
  closeLabel,
  onClose,
  isFullHeight = false,
  isLocked,
  isContentDraggable = true,
  backdropOpacity = 0.45,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const registerSheet = use(RegisterSheetContext);
  const modalRef = useRef<BottomSheetModal>(null);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => registerSheet?.(), [registerSheet]);

  useEffect(() => {
    Keyboard.dismiss();
    hideToast();
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        // A view with an opacity near 0 receives no touches, so the transparency is in the color.
        opacity={1}
        style={[props.style, {backgroundColor: `rgba(0, 0, 0, ${backdropOpacity})`}]}
        pressBehavior={isLocked ? 'none' : 'close'}
      />
    ),
    [backdropOpacity, isLocked],
  );

  function handleDismiss(): void {
    // The library also reports the end of the exit animation that follows an unmount.
    if (modalRef.current) {
      onClose();
    }
  }

  const content = (
    <IsInSheetContext value={true}>
      <SheetHeader title={title} closeLabel={closeLabel} onClose={onClose} />
      {children}
    </IsInSheetContext>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      stackBehavior="push"
      topInset={insets.top + GUTTER / 2}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableDynamicSizing={!isFullHeight}
      enablePanDownToClose={!isLocked}
      enableContentPanningGesture={isContentDraggable}
      keyboardBehavior={isFullHeight ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      {isFullHeight ? (
        <View className="flex-1" onAccessibilityEscape={onClose}>
          {content}
        </View>
      ) : (
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          onAccessibilityEscape={onClose}
          contentContainerStyle={{paddingBottom: insets.bottom + GUTTER}}
        >
          {content}
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
};
