import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import ReorderableList from 'react-native-reorderable-list';
import {CardSegment} from '@/components/blocks/CardSegment/CardSegment';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {Text} from '@/components/blocks/Text/Text';
import {TAB_CONTENT_STYLE} from '@/components/blocks/VirtualList/VirtualList';
import {useContainer} from '@/hooks/useContainer';
import {useLocalMutation} from '@/hooks/useLocalMutation';
import type {PerformerWithTotal} from '@/services/PerformerService/PerformerService';
import {clampNumber} from '@/utils/clampNumber';
import {PerformerRow} from './PerformerRow';

interface PerformerListProps {
  performers: PerformerWithTotal[];
  isReorderable: boolean;
}

export const PerformerList: FC<PerformerListProps> = ({performers, isReorderable}) => {
  const {t} = useTranslation();
  const {performerService} = useContainer();
  const activePerformers = performers.filter((performer) => !performer.archived);
  const archivedPerformers = performers.filter((performer) => performer.archived);
  const firstArchivedIndex = activePerformers.length;

  const movePerformer = useLocalMutation(({from, to}: {from: number; to: number}) => {
    const performer = activePerformers[from];
    if (performer) {
      performerService.movePerformer(performer.id, clampNumber(to, 0, firstArchivedIndex - 1));
    }
  });

  return (
    <ReorderableList
      data={[...activePerformers, ...archivedPerformers]}
      keyExtractor={(performer) => performer.id}
      onReorder={(move) => movePerformer(move)}
      dragEnabled={isReorderable}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={TAB_CONTENT_STYLE}
      windowSize={5}
      renderItem={({item: performer, index}) => (
        <>
          {index === firstArchivedIndex && (
            <Text variant="overline" role="heading" className="px-1 pb-2 pt-4">
              {t('performers.archived')}
            </Text>
          )}
          <CardSegment
            isFirst={index === 0 || index === firstArchivedIndex}
            isLast={index === firstArchivedIndex - 1 || index === performers.length - 1}
          >
            <PerformerRow
              performer={performer}
              isMovable={isReorderable && !performer.archived}
              onMove={(step) => movePerformer({from: index, to: index + step})}
            />
          </CardSegment>
        </>
      )}
      ListEmptyComponent={
        <EmptyState icon="search" title={t('performers.noMatch.title')} message={t('performers.noMatch.message')} />
      }
    />
  );
};
