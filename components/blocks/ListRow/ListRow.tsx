import type {FC, ReactNode} from 'react';
import {Pressable, View, type PressableProps} from 'react-native';
import {Text} from '@/components/blocks/Text/Text';
import {joinDetails} from '@/utils/text/joinDetails';
import {mergeClasses} from '@/utils/theme/mergeClasses';

export interface ListRowProps extends PressableProps {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  trailing?: ReactNode;
  titleClassName?: string;
}

export const ListRow: FC<ListRowProps> = ({
  title,
  subtitle,
  leading,
  trailing,
  titleClassName,
  className,
  ...pressableProps
}) => (
  <Pressable
    role="button"
    aria-label={joinDetails([title, subtitle])}
    className={mergeClasses(
      'min-h-14 flex-row items-center gap-3 px-4 py-2 active:bg-field',
      pressableProps.disabled && 'opacity-40',
      className,
    )}
    {...pressableProps}
  >
    {leading}
    <View className="flex-1">
      <Text variant="label" numberOfLines={2} className={titleClassName}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" numberOfLines={2}>
          {subtitle}
        </Text>
      ) : null}
    </View>
    {trailing}
  </Pressable>
);
