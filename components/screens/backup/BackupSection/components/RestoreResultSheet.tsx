import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '@/components/blocks/Icon/Icon';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {Text} from '@/components/blocks/Text/Text';
import type {RestoreChanges} from '@/services/RestoreService/types/RestoreChanges';
import {describeChanges} from '../../describeChanges';

interface RestoreResultSheetProps {
  changes: RestoreChanges;
  onClose: () => void;
}

export const RestoreResultSheet: FC<RestoreResultSheetProps> = ({changes, onClose}) => {
  const {t} = useTranslation();

  return (
    <Sheet title={t('backup.restore.resultTitle')} closeLabel={t('common.done')} onClose={onClose}>
      {/* The bottom padding fits the toast of the backup that can follow a merge. */}
      <View className="items-center gap-3 px-4 pb-28 pt-12">
        <Icon name="checkmark-circle" size={64} color="success" />
        <View className="gap-1">
          {describeChanges(changes, 'result', t).map((line) => (
            <Text key={line} variant="label" className="text-center">
              {line}
            </Text>
          ))}
        </View>
      </View>
    </Sheet>
  );
};
