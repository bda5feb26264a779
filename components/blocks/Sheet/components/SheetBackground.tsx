import type {BottomSheetBackgroundProps} from '@gorhom/bottom-sheet';
import type {FC} from 'react';
import {View} from 'react-native';

// The library's own background and handle are focusable and have English accessibility labels.
export const SheetBackground: FC<BottomSheetBackgroundProps> = ({style}) => (
  <View
    className="rounded-t-sheet bg-card"
    style={[style, {pointerEvents: 'none', boxShadow: '0 -2px 16px #0000001F'}]}
  />
);
