import type {FC} from 'react';
import {Icon, type IconName} from '@/components/blocks/Icon/Icon';
import {ListRow, type ListRowProps} from '@/components/blocks/ListRow/ListRow';
import {Text} from '@/components/blocks/Text/Text';
import {joinDetails} from '@/utils/text/joinDetails';
import {mergeClasses} from '@/utils/theme/mergeClasses';

interface ActionRowProps extends ListRowProps {
  icon: IconName;
  /** The current value of the setting that the row opens. */
  value?: string;
  isDestructive?: boolean;
}

export const ActionRow: FC<ActionRowProps> = ({icon, value, isDestructive = false, ...rowProps}) => (
  <ListRow
    aria-label={joinDetails([rowProps.title, rowProps.subtitle, value])}
    leading={<Icon name={icon} size={22} color={isDestructive ? 'error' : 'primary'} />}
    titleClassName={mergeClasses('font-normal', isDestructive && 'text-error')}
    trailing={
      value !== undefined && (
        <>
          <Text className="text-textMuted" maxFontSizeMultiplier={1.25}>
            {value}
          </Text>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </>
      )
    }
    {...rowProps}
  />
);
