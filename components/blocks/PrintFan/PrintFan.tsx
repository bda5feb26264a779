import type {FC} from 'react';
import {View} from 'react-native';
import type {IconName} from '@/components/blocks/Icon/Icon';
import {InstantPrint} from '@/components/blocks/InstantPrint/InstantPrint';

interface PrintFanProps {
  /** The width of the center print. */
  printWidth: number;
  icon: IconName;
}

/** Three overlapping prints: the illustration of empty states. */
export const PrintFan: FC<PrintFanProps> = ({printWidth, icon}) => {
  const sideWidth = printWidth * 0.88;
  const sideOffset = printWidth * 0.56;
  const top = printWidth * 0.2;

  return (
    <View aria-hidden className="items-center" style={{width: printWidth * 2.3, height: printWidth * 1.62}}>
      <InstantPrint
        width={sideWidth}
        color="#3FA9F5"
        icon="musical-notes"
        style={{position: 'absolute', top, transform: [{translateX: -sideOffset}, {rotate: '-13deg'}]}}
      />
      <InstantPrint
        width={sideWidth}
        color="#FFC53D"
        icon="star"
        style={{position: 'absolute', top, transform: [{translateX: sideOffset}, {rotate: '13deg'}]}}
      />
      <InstantPrint width={printWidth} color="#FF6FA5" icon={icon} />
    </View>
  );
};
