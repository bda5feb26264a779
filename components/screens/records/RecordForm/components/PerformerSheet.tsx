import {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ColorDot} from '@/components/blocks/ColorDot/ColorDot';
import {OptionRow} from '@/components/blocks/OptionRow/OptionRow';
import {SearchField} from '@/components/blocks/SearchField/SearchField';
import {Sheet} from '@/components/blocks/Sheet/Sheet';
import type {Performer} from '@/contract/models';
import {searchPerformers} from '@/utils/searchPerformers';
import {cleanText} from '@/utils/text/cleanText';
import {CreatePerformerRow} from './CreatePerformerRow';

interface PerformerSheetProps {
  performers: Performer[];
  selectedId: string;
  onSelect: (performerId: string) => void;
  onClose: () => void;
}

export const PerformerSheet: FC<PerformerSheetProps> = ({performers, selectedId, onSelect, onClose}) => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const typedName = cleanText(query);

  return (
    <Sheet title={t('records.choosePerformer')} closeLabel={t('common.cancel')} onClose={onClose} isFullHeight>
      <View className="px-4 pb-2 pt-1">
        <SearchField placeholder={t('records.searchOrAdd')} query={query} onChange={setQuery} />
      </View>
      <BottomSheetFlatList
        data={searchPerformers(performers, query)}
        keyExtractor={(performer) => performer.id}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        contentContainerStyle={{paddingBottom: insets.bottom}}
        renderItem={({item: performer}) => (
          <OptionRow
            title={performer.name}
            subtitle={performer.group}
            leading={<ColorDot color={performer.color} size={22} />}
            isSelected={performer.id === selectedId}
            onSelect={() => onSelect(performer.id)}
          />
        )}
        ListFooterComponent={
          typedName === '' ? undefined : <CreatePerformerRow name={typedName} onCreated={onSelect} />
        }
      />
    </Sheet>
  );
};
