import type {FC, PropsWithChildren} from 'react';
import {View} from 'react-native';
import {CardSegment} from '@/components/blocks/CardSegment/CardSegment';
import {VirtualList} from '@/components/blocks/VirtualList/VirtualList';
import type {RankingEntry} from '@/services/StatsService/types';
import {RankingRow} from './RankingRow';

/** Every rendered row changes with the period, so few are rendered beyond the screen. */
const DRAW_DISTANCE = 120;

interface RankingListProps extends PropsWithChildren {
  ranking: RankingEntry[];
  onSelect: (performerId: string) => void;
}

/** `children` are the first item. As a list header, FlashList would render a full screen of rows below them. */
export const RankingList: FC<RankingListProps> = ({ranking, onSelect, children}) => (
  <VirtualList
    data={['header' as const, ...ranking]}
    keyExtractor={(_, index) => String(index)}
    getItemType={(item) => (item === 'header' ? item : 'row')}
    drawDistance={DRAW_DISTANCE}
    renderItem={({item}) =>
      item === 'header' ? (
        <View>{children}</View>
      ) : (
        <CardSegment isFirst={false} isLast={item === ranking.at(-1)}>
          <RankingRow
            entry={item}
            maxCount={(ranking[0] ?? item).photoCount}
            onPress={() => onSelect(item.performerId)}
          />
        </CardSegment>
      )
    }
  />
);
