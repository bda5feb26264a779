import type {FC} from 'react';
import {Text} from '@/components/blocks/Text/Text';
import {formatNumber} from '@/utils/formatNumber';

interface CountTextProps {
  count: number;
  className?: string;
}

/** The photo count at the end of a list row. */
export const CountText: FC<CountTextProps> = ({count, className}) => (
  <Text variant="heading" isTabular className={className}>
    {formatNumber(count)}
  </Text>
);
