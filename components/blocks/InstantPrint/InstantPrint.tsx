import Ionicons from '@expo/vector-icons/Ionicons';
import {colord} from 'colord';
import {LinearGradient} from 'expo-linear-gradient';
import type {FC, ReactNode} from 'react';
import {View, type ViewStyle} from 'react-native';
import type {IconName} from '@/components/blocks/Icon/Icon';
import {getMarkColor} from '@/utils/theme/contrast';
import {WHITE} from '@/utils/theme/tokens';

// Proportions relative to the width of the print.
const FRAME_RATIO = 0.09;
const PHOTO_HEIGHT_RATIO = 1.02;
const BOTTOM_EDGE_RATIO = 0.38;
const ICON_RATIO = 0.38;

interface InstantPrintProps {
  width: number;
  color: string;
  icon?: IconName;
  /** Replaces the icon on the photo. */
  children?: ReactNode;
  /** Written on the bottom edge. */
  caption?: ReactNode;
  style?: ViewStyle;
}

/** The app's motif: a white frame with a thick bottom edge around a performer's color. */
export const InstantPrint: FC<InstantPrintProps> = ({width, color, icon = 'heart', children, caption, style}) => {
  // A white photo would not stand out from the frame.
  const isWhite = color === WHITE;
  const photoColor = isWhite ? '#ECEAEF' : color;
  const iconColor = isWhite ? getMarkColor(photoColor, photoColor) : WHITE;

  return (
    <View
      style={[{width, borderRadius: width * 0.045, backgroundColor: WHITE, boxShadow: '0 4px 14px #0000002E'}, style]}
    >
      <LinearGradient
        colors={[colord(photoColor).lighten(0.09).toHex(), photoColor]}
        start={{x: 0.2, y: 0}}
        end={{x: 0.6, y: 0.6}}
        style={{
          height: width * PHOTO_HEIGHT_RATIO,
          marginHorizontal: width * FRAME_RATIO,
          marginTop: width * FRAME_RATIO,
          alignItems: 'center',
          justifyContent: 'center',
        }}
      >
        <View className="absolute inset-0 border border-[#00000014]" />
        {children ?? <Ionicons name={icon} size={width * ICON_RATIO} color={iconColor} aria-hidden />}
      </LinearGradient>
      <View style={{minHeight: width * BOTTOM_EDGE_RATIO, justifyContent: 'center'}}>{caption}</View>
    </View>
  );
};
