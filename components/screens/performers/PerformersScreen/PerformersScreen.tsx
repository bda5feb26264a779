import {useState, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '@/components/blocks/Button/Button';
import {FullEmptyState} from '@/components/blocks/FullEmptyState/FullEmptyState';
import {Screen} from '@/components/blocks/Screen/Screen';
import {SearchField} from '@/components/blocks/SearchField/SearchField';
import {SegmentedControl} from '@/components/blocks/SegmentedControl/SegmentedControl';
import {TabHeader} from '@/components/blocks/TabHeader/TabHeader';
import {useContainer} from '@/hooks/useContainer';
import {useLocalQuery} from '@/hooks/useLocalQuery';
import {useSettings} from '@/hooks/useSettings';
import type {TabScreenProps} from '@/routes/types/paramLists';
import {PERFORMER_SORTS} from '@/services/SettingsService/settingsSchema';
import {searchPerformers} from '@/utils/searchPerformers';
import {PerformerList} from './components/PerformerList';

export const PerformersScreen: FC<TabScreenProps<'Performers'>> = ({navigation}) => {
  const {t} = useTranslation();
  const {performerService} = useContainer();
  const [query, setQuery] = useState('');
  const [{sort}, updateSettings] = useSettings('performerList');
  const performers = useLocalQuery(['performersWithTotals', sort], () =>
    performerService.listPerformersWithTotals(sort),
  );
  const addPerformer = (): void => navigation.navigate('PerformerCreate', {selectInLog: false});

  return (
    <Screen>
      <TabHeader title={t('performers.title')}>
        <Button
          variant="pill"
          icon="add"
          label={t('common.add')}
          accessibilityLabel={t('performers.addPerformer')}
          onPress={addPerformer}
        />
      </TabHeader>
      {performers.length === 0 && query === '' ? (
        <FullEmptyState icon="people" title={t('performers.empty.title')} message={t('performers.empty.message')}>
          <Button label={t('performers.addFirst')} onPress={addPerformer} />
        </FullEmptyState>
      ) : (
        <>
          <View className="gap-3 px-4 pb-3">
            <SearchField placeholder={t('performers.search')} query={query} onChange={setQuery} />
            <SegmentedControl
              label={t('performers.sortLabel')}
              options={PERFORMER_SORTS}
              value={sort}
              getOptionLabel={(option) => t(`performers.sort.${option}`)}
              onChange={(option) => updateSettings({sort: option})}
            />
          </View>
          <PerformerList
            // A new order or search starts at the top.
            key={`${sort}:${query}`}
            performers={searchPerformers(performers, query)}
            isReorderable={sort === 'manual' && query === ''}
          />
        </>
      )}
    </Screen>
  );
};
