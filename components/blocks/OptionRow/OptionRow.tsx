import type {FC} from 'react';
import {Icon} from '@/components/blocks/Icon/Icon';
import {ListRow, type ListRowProps} from '@/components/blocks/ListRow/ListRow';
import {playSelectionHaptic} from '@/utils/haptics';

interface OptionRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  isSelected: boolean;
  onSelect: () => void;
}

/** One choice of a single-selection list in a sheet. */
export const OptionRow: FC<OptionRowProps> = ({isSelected, onSelect, ...rowProps}) => (
  <ListRow
    role="radio"
    aria-checked={isSelected}
    titleClassName={isSelected ? 'text-primary' : undefined}
    trailing={isSelected && <Icon name="checkmark" size={22} color="primary" />}
    onPress={() => {
      playSelectionHaptic();
      onSelect();
    }}
    {...rowProps}
  />
);
