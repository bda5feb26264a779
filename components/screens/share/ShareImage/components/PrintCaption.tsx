import type {FC} from 'react';
import {View} from 'react-native';
import type {RankingEntry} from '@/services/StatsService/types';
import {LIGHT_COLORS} from '@/utils/theme/tokens';
import {fitOneLine, fitTwoLines} from '../fitText';
import {ImageText} from './ImageText';

/** A group that would be smaller than this is left out. */
const MIN_GROUP_FONT_SIZE = 9;

interface PrintCaptionProps {
  entry: RankingEntry;
  printWidth: number;
}

export const PrintCaption: FC<PrintCaptionProps> = ({entry: {name, group}, printWidth}) => {
  const width = printWidth * 0.88;
  const nameSize = fitTwoLines(name, width, printWidth * 0.15, printWidth * 0.11);
  const isNameWrapped = nameSize > fitOneLine(name, width, nameSize);
  const groupSize = group === null ? 0 : fitOneLine(group, width, printWidth * 0.09);

  return (
    <View className="self-center" style={{width}}>
      <ImageText size={nameSize} weight="extrabold" color={LIGHT_COLORS.text} style={{textAlign: 'center'}}>
        {name}
      </ImageText>
      {!isNameWrapped && groupSize >= MIN_GROUP_FONT_SIZE && (
        <ImageText size={groupSize} weight="normal" color={LIGHT_COLORS.textMuted} style={{textAlign: 'center'}}>
          {group}
        </ImageText>
      )}
    </View>
  );
};
