import {memo, type FC} from 'react';
import {Chip} from '@/components/blocks/Chip/Chip';
import {ColorDot} from '@/components/blocks/ColorDot/ColorDot';
import type {Performer} from '@/contract/models';
import {joinDetails} from '@/utils/text/joinDetails';

interface PerformerChipProps extends Pick<Performer, 'id' | 'name' | 'group' | 'color'> {
  isSelected: boolean;
  onSelect: (performerId: string) => void;
}

/** Memoized, so that a Save re-renders no chip. Any two chips fit in one row. */
export const PerformerChip: FC<PerformerChipProps> = memo(function PerformerChip({
  id,
  name,
  group,
  color,
  isSelected,
  onSelect,
}) {
  return (
    <Chip
      label={name}
      detail={group}
      accessibilityLabel={joinDetails([name, group])}
      leading={<ColorDot color={color} size={12} />}
      isSelected={isSelected}
      className="max-w-[48%]"
      onPress={() => onSelect(id)}
    />
  );
});
