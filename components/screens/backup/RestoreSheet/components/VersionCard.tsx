import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ColorDot} from '@/components/blocks/ColorDot/ColorDot';
import {CountText} from '@/components/blocks/CountText/CountText';
import {Text} from '@/components/blocks/Text/Text';
import {useDateFormatter} from '@/hooks/useDateFormatter';
import type {RecordVersion} from '@/services/RestoreService/types/RecordDifference';
import {joinDetails} from '@/utils/text/joinDetails';
import {mergeClasses} from '@/utils/theme/mergeClasses';

interface VersionCardProps {
  sideLabel: string;
  version: RecordVersion;
  isKept: boolean;
}

export const VersionCard: FC<VersionCardProps> = ({sideLabel, version, isKept}) => {
  const {t} = useTranslation();
  const formatDate = useDateFormatter();

  return (
    <View accessible className={mergeClasses('flex-1 gap-0.5 rounded-field bg-field p-3', isKept && 'bg-primaryMuted')}>
      <Text variant="overline" className={isKept ? 'text-primary' : undefined}>
        {joinDetails([sideLabel, isKept && t('backup.differences.kept')])}
      </Text>
      {version.state === 'present' ? (
        <>
          <View className="flex-row items-center gap-1.5">
            <ColorDot color={version.record.performerColor} size={12} />
            <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={1.5} className="flex-1">
              {version.record.performerName}
            </Text>
            <CountText count={version.record.count} />
          </View>
          <Text variant="caption">
            {joinDetails([
              formatDate(version.record.date, 'yearMonthDay'),
              version.record.categoryName,
              version.record.memo,
            ])}
          </Text>
        </>
      ) : (
        <Text className="text-textMuted">{t(`backup.differences.${version.state}`)}</Text>
      )}
    </View>
  );
};
