import {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {Text} from '@/components/blocks/Text/Text';
import {useStackContentStyle} from '@/hooks/useStackContentStyle';
import type {RecordDifference} from '@/services/RestoreService/types/RecordDifference';
import type {RestoreMode} from '@/services/RestoreService/types/RestoreMode';
import {VersionCard} from './VersionCard';

interface DifferencesSheetProps {
  differences: RecordDifference[];
  mode: RestoreMode;
  onClose: () => void;
}

export const DifferencesSheet: FC<DifferencesSheetProps> = ({differences, mode, onClose}) => {
  const {t} = useTranslation();
  const contentStyle = useStackContentStyle();

  return (
    <Sheet title={t('backup.differences.title')} closeLabel={t('common.done')} onClose={onClose} isFullHeight>
      <Text variant="caption" className="px-4 pb-2">
        {t(`backup.differences.explanation.${mode}`)}
      </Text>
      <BottomSheetFlatList
        data={differences}
        keyExtractor={(difference) => difference.id}
        contentContainerStyle={contentStyle}
        renderItem={({item: difference}) => {
          const keptSide = mode === 'merge' ? difference.sideKeptByMerge : 'backup';
          return (
            <View className="flex-row gap-2 border-t border-border py-3">
              <VersionCard
                sideLabel={t('backup.differences.local')}
                version={difference.local}
                isKept={keptSide === 'local'}
              />
              <VersionCard
                sideLabel={t('backup.differences.backup')}
                version={difference.backup}
                isKept={keptSide === 'backup'}
              />
            </View>
          );
        }}
      />
    </Sheet>
  );
};
