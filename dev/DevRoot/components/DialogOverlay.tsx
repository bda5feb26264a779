import {Button} from '@/components/blocks/Button/Button';
import {Text} from '@/components/blocks/Text/Text';
import type {FC} from 'react';
import {View} from 'react-native';
import type {DialogRequest} from '../../types';

interface DialogOverlayProps {
  request: DialogRequest;
  onClose: () => void;
}

/** Stands in for the phone's alert, which a browser does not show. */
export const DialogOverlay: FC<DialogOverlayProps> = ({request, onClose}) => {
  function answerRequest(isConfirmed: boolean): void {
    onClose();
    request.onAnswer(isConfirmed);
  }

  return (
    <View className="absolute inset-0 items-center justify-center bg-[#00000073] p-4">
      <View
        role="alertdialog"
        aria-label={request.title}
        className="w-full max-w-[320px] gap-2 rounded-sheet bg-card p-5"
      >
        <Text variant="heading">{request.title}</Text>
        <Text className="text-textMuted">{request.message}</Text>
        <View className="flex-row flex-wrap gap-2 pt-3">
          <Button
            variant="secondary"
            label={request.cancelLabel}
            className="min-h-12 min-w-[40%] grow"
            onPress={() => answerRequest(false)}
          />
          <Button
            variant={request.isDestructive ? 'destructive' : 'primary'}
            label={request.confirmLabel}
            className={
              request.isDestructive ? 'min-h-12 min-w-[40%] grow rounded-button bg-field' : 'min-h-12 min-w-[40%] grow'
            }
            onPress={() => answerRequest(true)}
          />
        </View>
      </View>
    </View>
  );
};
