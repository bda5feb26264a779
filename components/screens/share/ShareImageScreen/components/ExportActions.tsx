import {useMutation} from '@tanstack/react-query';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/blocks/Button/Button';
import {InlineError} from '@/components/blocks/InlineError/InlineError';
import {Notice} from '@/components/blocks/Notice/Notice';
import {PermissionNotice} from '@/components/blocks/PermissionNotice/PermissionNotice';
import {useContainer} from '@/hooks/useContainer';
import type {CaptureViewRef} from '@/types/dependencies/ImageExporter';
import {playSuccessHaptic} from '@/utils/haptics';
import {showSuccessToast} from '@/utils/toast';

interface ExportActionsProps {
  captureViewRef: CaptureViewRef;
  fileName: string;
  isEmpty: boolean;
}

export const ExportActions: FC<ExportActionsProps> = ({captureViewRef, fileName, isEmpty}) => {
  const {t} = useTranslation();
  const {imageExporter} = useContainer();

  const sharing = useMutation({
    mutationFn: async () => imageExporter.shareImage(await imageExporter.captureImage(captureViewRef, fileName)),
  });

  const saving = useMutation({
    mutationFn: async () => imageExporter.saveImageToPhotos(await imageExporter.captureImage(captureViewRef, fileName)),
    onSuccess: (result) => {
      if (result === 'saved') {
        playSuccessHaptic();
        showSuccessToast(t('share.saved'), {position: 'top'});
      }
    },
  });

  const isDisabled = isEmpty || sharing.isPending || saving.isPending;
  return (
    <>
      {isEmpty && <Notice icon="information-circle-outline" message={t('share.emptyHint')} />}
      {saving.data === 'permissionDenied' && (
        <PermissionNotice icon="images-outline" message={t('share.permissionDenied')} />
      )}
      {sharing.isError && <InlineError message={t('share.createFailed')} />}
      {saving.isError && <InlineError message={t('share.saveFailed')} />}
      <Button
        icon="share-outline"
        label={t('share.create')}
        isDisabled={isDisabled}
        isBusy={sharing.isPending}
        onPress={sharing.mutate}
      />
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('share.saveToPhotos')}
        isDisabled={isDisabled}
        isBusy={saving.isPending}
        onPress={saving.mutate}
      />
    </>
  );
};
