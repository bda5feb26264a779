import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {Card} from '@/components/blocks/Card/Card';
import {Icon} from '@/components/blocks/Icon/Icon';
import {InlineError} from '@/components/blocks/InlineError/InlineError';
import {Text} from '@/components/blocks/Text/Text';
import {usePalette} from '@/hooks/usePalette';
import type {BackupAction} from '@/routes/types/paramLists';
import type {BackupSummary} from '@/services/BackupService/types/BackupSummary';
import {useBackupStatusContent} from '../useBackupStatusContent';

interface BackupCardProps {
  summary: BackupSummary;
  onAction: (action: BackupAction) => void;
}

export const BackupCard: FC<BackupCardProps> = ({summary, onAction}) => {
  const {t} = useTranslation();
  const {icon, iconColor, title, details, errorMessage} = useBackupStatusContent(summary);
  const palette = usePalette();
  const isSessionExpired = summary.status === 'signedOut' && summary.isSessionExpired;
  const isRunning = summary.status === 'running';

  return (
    <Card className="gap-3">
      <View accessible className="flex-row items-center gap-3">
        <View className="h-11 w-11 items-center justify-center rounded-full bg-field">
          {icon ? <Icon name={icon} size={24} color={iconColor} /> : <ActivityIndicator color={palette[iconColor]} />}
        </View>
        <View className="flex-1">
          <Text variant="label">{title}</Text>
          {details.map((detail) => (
            <Text key={detail} variant="caption" maxFontSizeMultiplier={1.5}>
              {detail}
            </Text>
          ))}
        </View>
      </View>
      {errorMessage !== undefined && <InlineError message={errorMessage} />}
      {summary.status !== 'unavailable' && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={t(isSessionExpired ? 'backup.signInAndBackUp' : 'backup.backUpNow')}
            className="min-h-12 min-w-[45%] max-w-full grow"
            isDisabled={isRunning}
            onPress={() => onAction('backUp')}
          />
          <Button
            variant="secondary"
            label={t('backup.restore.action')}
            className="min-h-12 min-w-[45%] max-w-full grow"
            isDisabled={isRunning}
            onPress={() => onAction('restore')}
          />
        </View>
      )}
    </Card>
  );
};
