import {Children, isValidElement, type FC, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {CardSegment} from '@/components/blocks/CardSegment/CardSegment';

/** A card with one row for each child. */
export const RowGroup: FC<PropsWithChildren> = ({children}) => {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View>
      {rows.map((row, index) => (
        <CardSegment key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
};
