import {Text} from '@/components/blocks/Text/Text';
import {useEffect, useEffectEvent, type FC} from 'react';
import {Pressable} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {BannerMessage} from '../../types';

const BANNER_DURATION_MS = 20_000;

interface BannerProps {
  message: BannerMessage;
  onClose: () => void;
}

export const Banner: FC<BannerProps> = ({message, onClose}) => {
  const insets = useSafeAreaInsets();
  const closeBanner = useEffectEvent(onClose);

  useEffect(() => {
    const timeoutId = setTimeout(() => closeBanner(), BANNER_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [message]);

  return (
    <Pressable
      role="button"
      className="absolute w-[94%] max-w-[400px] self-center rounded-card bg-thumb px-4 py-2"
      style={{top: insets.top + 4, boxShadow: '0 6px 24px #00000040'}}
      onPress={() => {
        onClose();
        message.onPress?.();
      }}
    >
      <Text variant="overline">{message.title}</Text>
      <Text variant="label">{message.body}</Text>
    </Pressable>
  );
};
