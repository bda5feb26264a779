import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {usePeriodLabel} from '@/hooks/usePeriodLabel';
import {joinDetails} from '@/utils/text/joinDetails';
import {CONTENT_WIDTH} from '../canvas';
import {fitOneLine, fitTwoLines} from '../fitText';
import type {ShareImageContent} from '../ShareImageContent';
import {ImageText} from './ImageText';

interface ImageHeaderProps {
  content: ShareImageContent;
}

export const ImageHeader: FC<ImageHeaderProps> = ({content: {period, filterName, stats, showCounts, title}}) => {
  const {t} = useTranslation();
  const periodLabel = usePeriodLabel(period, stats.recordRange);
  const dayTotal = period.type === 'day' && showCounts && t('common.photoCount', {count: stats.photoCount});
  const subtitle = joinDetails([periodLabel, filterName, dayTotal]);

  return (
    <View className="gap-0.5 pt-8">
      <ImageText size={fitOneLine(subtitle, CONTENT_WIDTH, 18)}>{subtitle}</ImageText>
      <ImageText size={fitTwoLines(title, CONTENT_WIDTH, 36, 27)} weight="extrabold">
        {title}
      </ImageText>
    </View>
  );
};
