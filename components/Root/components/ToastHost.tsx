import Ionicons from '@expo/vector-icons/Ionicons';
import type {FC} from 'react';
import {Pressable, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfig, type ToastConfigParams} from 'react-native-toast-message';
import {Text} from '@/components/blocks/Text/Text';
import {ANIMATION_DURATION_MS, DARK_COLORS, TAB_BAR_HEIGHT} from '@/utils/theme/tokens';
import type {ToastAction} from '@/utils/toast';

const EDGE_GAP = 8;

// A toast is dark in both color schemes, so its content takes the dark palette.
const ToastCard: FC<ToastConfigParams<{action?: ToastAction}>> = ({type, text1, isVisible, hide, props: {action}}) => (
  <View aria-hidden={!isVisible} className="w-full px-4" style={{pointerEvents: isVisible && action ? 'auto' : 'none'}}>
    <View
      className="min-h-12 flex-row items-center gap-2 rounded-button border border-outline bg-toast px-4"
      style={{boxShadow: '0 4px 20px #00000059'}}
    >
      <Ionicons
        aria-hidden
        name={type === 'error' ? 'alert-circle' : 'checkmark-circle'}
        size={20}
        color={type === 'error' ? DARK_COLORS.error : DARK_COLORS.success}
      />
      <Text
        numberOfLines={action ? 2 : undefined}
        maxFontSizeMultiplier={1.5}
        className="flex-1 py-3"
        style={{color: DARK_COLORS.text}}
      >
        {text1}
      </Text>
      {action && (
        <Pressable
          role="button"
          // Otherwise the library's pan responder takes over a press that moves by a few points.
          cancelable={false}
          className="-mr-4 justify-center self-stretch px-4 active:opacity-60"
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <Text variant="label" maxFontSizeMultiplier={1.5} style={{color: DARK_COLORS.primary}}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  </View>
);

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastCard {...params} />,
  error: (params) => <ToastCard {...params} />,
};

export const ToastHost: FC = () => {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const duration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;

  return (
    // The library itself avoids the keyboard on iOS only.
    <View
      className="absolute inset-x-0 top-0"
      style={{bottom: Math.max(keyboardHeight - insets.bottom - TAB_BAR_HEIGHT, 0)}}
      pointerEvents="box-none"
    >
      <Toast
        config={TOAST_CONFIG}
        swipeable={false}
        avoidKeyboard={false}
        position="bottom"
        topOffset={insets.top + EDGE_GAP}
        bottomOffset={insets.bottom + TAB_BAR_HEIGHT + EDGE_GAP}
        animationConfig={{type: 'timing', duration}}
      />
    </View>
  );
};
