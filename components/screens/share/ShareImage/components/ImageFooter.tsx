import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {sumBy} from '@/utils/sumBy';
import {joinDetails} from '@/utils/text/joinDetails';
import type {ShareImageContent} from '../ShareImageContent';
import {ImageText} from './ImageText';

interface ImageFooterProps {
  content: ShareImageContent;
}

export const ImageFooter: FC<ImageFooterProps> = ({content: {stats, topN, showCounts}}) => {
  const {t} = useTranslation();
  const unlistedEntries = stats.ranking.slice(topN);
  const unlistedPhotos =
    showCounts && t('common.photoCount', {count: sumBy(unlistedEntries, (entry) => entry.photoCount)});

  return (
    <View className="h-12 flex-row items-start pt-2">
      {unlistedEntries.length > 0 && (
        <ImageText size={15}>
          {joinDetails([t('share.image.more', {performerCount: unlistedEntries.length}), unlistedPhotos])}
        </ImageText>
      )}
      <ImageText size={15} weight="extrabold" style={{marginLeft: 'auto'}}>
        nanmai
      </ImageText>
    </View>
  );
};
