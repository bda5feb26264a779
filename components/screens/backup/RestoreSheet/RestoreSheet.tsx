import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import {Text} from '@/components/blocks/Text/Text';
import {useConfirmation} from '@/hooks/useConfirmation';
import {useContainer} from '@/hooks/useContainer';
import {useLocalQuery} from '@/hooks/useLocalQuery';
import type {RestoreMode} from '@/services/RestoreService/types/RestoreMode';
import type {RestorePreview} from '@/services/RestoreService/types/RestorePreview';
import {joinDetails} from '@/utils/text/joinDetails';
import {describeChanges} from '../describeChanges';
import {useTimestampFormatter} from '../useTimestampFormatter';
import {DifferencesSheet} from './components/DifferencesSheet';
import {ModeOption} from './components/ModeOption';

interface RestoreSheetProps {
  initialPreview: RestorePreview;
  /** Offers "Merge, then back up" as the only choice. */
  isConflict: boolean;
  isRestoring: boolean;
  onRestore: (mode: RestoreMode) => void;
  onClose: () => void;
}

export const RestoreSheet: FC<RestoreSheetProps> = ({initialPreview, isConflict, isRestoring, onRestore, onClose}) => {
  const {t} = useTranslation();
  const formatTimestamp = useTimestampFormatter();
  const requestConfirmation = useConfirmation();
  const [mode, setMode] = useState<RestoreMode>('merge');
  const [isListOpen, setIsListOpen] = useState(false);
  const {restoreService} = useContainer();
  // The user can log records in another tab between the download and the choice.
  const preview = useLocalQuery(['restorePreview', initialPreview.backup.revision], () =>
    restoreService.refreshPreview(initialPreview),
  );
  const {keptLocalRecordCount, discardedChangeCount, differences} = preview;
  const discardMessage = t('backup.restore.replaceDialog.message', {count: discardedChangeCount});
  const keptLines = keptLocalRecordCount > 0 ? [t('backup.restore.keptRecords', {count: keptLocalRecordCount})] : [];

  async function confirmRestore(): Promise<void> {
    const discardsChanges = mode === 'replace' && discardedChangeCount > 0;
    const dialog = {
      title: t('backup.restore.replaceDialog.title'),
      message: discardMessage,
      confirmLabel: t('backup.restore.replace.action'),
      isDestructive: true,
    };
    if (!discardsChanges || (await requestConfirmation(dialog))) {
      onRestore(mode);
    }
  }

  if (isListOpen) {
    return <DifferencesSheet differences={differences} mode={mode} onClose={() => setIsListOpen(false)} />;
  }
  return (
    <Sheet
      title={t(isConflict ? 'backup.conflict.title' : 'backup.restore.title')}
      closeLabel={t('common.cancel')}
      onClose={onClose}
    >
      <View className="gap-3 px-4">
        <Text variant="caption" className="-mt-1">
          {joinDetails([
            formatTimestamp(preview.backedUpAt),
            t('common.recordCount', {count: preview.recordCount}),
            t('common.performerCount', {count: preview.performerCount}),
          ])}
        </Text>
        {isConflict && <Text>{t('backup.conflict.message')}</Text>}
        <ModeOption
          title={t('backup.restore.merge.title')}
          lines={[...describeChanges(preview.merge, 'preview', t), ...keptLines]}
          isSelected={mode === 'merge'}
          onSelect={() => setMode('merge')}
        />
        {!isConflict && (
          <ModeOption
            title={t('backup.restore.replace.title')}
            lines={describeChanges(preview.replace, 'preview', t)}
            warning={discardedChangeCount > 0 ? discardMessage : undefined}
            isSelected={mode === 'replace'}
            onSelect={() => setMode('replace')}
          />
        )}
        {differences.length > 0 && (
          <Button
            variant="text"
            className="-my-2"
            label={t('backup.differences.open', {count: differences.length})}
            onPress={() => setIsListOpen(true)}
          />
        )}
        <Button
          label={t(isConflict ? 'backup.conflict.action' : `backup.restore.${mode}.action`)}
          isBusy={isRestoring}
          onPress={confirmRestore}
        />
      </View>
    </Sheet>
  );
};
