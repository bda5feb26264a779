import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useReorderableDrag} from 'react-native-reorderable-list';
import {ColorDot} from '@/components/blocks/ColorDot/ColorDot';
import {CountText} from '@/components/blocks/CountText/CountText';
import {Icon} from '@/components/blocks/Icon/Icon';
import {ListRow} from '@/components/blocks/ListRow/ListRow';
import type {PerformerWithTotal} from '@/services/PerformerService/PerformerService';
import {playSelectionHaptic} from '@/utils/haptics';
import {joinDetails} from '@/utils/text/joinDetails';

/** Keeps a tap, or a scroll that starts on the handle, from lifting the row. */
const DRAG_DELAY_MS = 120;

interface PerformerRowProps {
  performer: PerformerWithTotal;
  isMovable: boolean;
  onMove: (step: -1 | 1) => void;
}

export const PerformerRow: FC<PerformerRowProps> = ({performer, isMovable, onMove}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const startDrag = useReorderableDrag();
  const moveActions = [
    {name: 'moveUp', label: t('performers.moveUp')},
    {name: 'moveDown', label: t('performers.moveDown')},
  ];

  return (
    <View>
      <ListRow
        title={performer.name}
        subtitle={performer.group}
        leading={<ColorDot color={performer.color} size={22} />}
        trailing={
          <CountText count={performer.photoCount} className={performer.archived ? 'text-textMuted' : undefined} />
        }
        className={isMovable ? 'min-h-[60px] pr-12' : 'min-h-[60px]'}
        aria-label={joinDetails([
          performer.name,
          performer.group,
          t('common.photoCount', {count: performer.photoCount}),
        ])}
        accessibilityActions={isMovable ? moveActions : []}
        onAccessibilityAction={({nativeEvent}) => onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)}
        onPress={() => navigation.navigate('PerformerDetail', {performerId: performer.id})}
      />
      {isMovable && (
        <Pressable
          aria-hidden
          testID="drag-handle"
          className="absolute inset-y-0 right-0 w-12 items-center justify-center"
          delayLongPress={DRAG_DELAY_MS}
          onLongPress={() => {
            playSelectionHaptic();
            startDrag();
          }}
        >
          <Icon name="reorder-two-outline" size={22} color="textMuted" />
        </Pressable>
      )}
    </View>
  );
};
