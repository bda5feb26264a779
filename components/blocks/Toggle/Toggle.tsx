import type {FC} from 'react';
import {Pressable, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {playSelectionHaptic} from '@/utils/haptics';
import {mergeClasses} from '@/utils/theme/mergeClasses';
import {ANIMATION_DURATION_MS, WHITE} from '@/utils/theme/tokens';

const THUMB_STYLE = {width: 26, height: 26, borderRadius: 13, backgroundColor: WHITE, boxShadow: '0 1px 3px #00000033'};
const THUMB_TRAVEL = 20;

export interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch with a 44-point touch target, which the native one lacks on both platforms. */
export const Toggle: FC<ToggleProps> = ({label, value, onChange}) => {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{translateX: withTiming(value ? THUMB_TRAVEL : 0, {duration: ANIMATION_DURATION_MS})}],
  }));

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      className="h-11 justify-center active:opacity-70"
      onPress={() => {
        playSelectionHaptic();
        onChange(!value);
      }}
    >
      <View className={mergeClasses('w-[50px] rounded-full p-0.5', value ? 'bg-primary' : 'bg-track')}>
        <Animated.View style={[THUMB_STYLE, positionStyle]} />
      </View>
    </Pressable>
  );
};
