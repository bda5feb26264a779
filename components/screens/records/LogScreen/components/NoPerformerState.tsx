import {useNavigation} from '@react-navigation/native';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/blocks/Button/Button';
import {FullEmptyState} from '@/components/blocks/FullEmptyState/FullEmptyState';

interface NoPerformerStateProps {
  hasArchivedPerformers: boolean;
}

export const NoPerformerState: FC<NoPerformerStateProps> = ({hasArchivedPerformers}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const addPerformer = (): void => navigation.navigate('PerformerCreate', {selectInLog: true});

  if (hasArchivedPerformers) {
    return (
      <FullEmptyState icon="archive" title={t('records.allArchived.title')} message={t('records.allArchived.message')}>
        <Button label={t('performers.addPerformer')} onPress={addPerformer} />
        <Button
          variant="text"
          label={t('records.allArchived.openList')}
          onPress={() => navigation.navigate('Tabs', {screen: 'Performers'})}
        />
      </FullEmptyState>
    );
  }
  return (
    <FullEmptyState icon="heart" title={t('records.welcome.title')} message={t('records.welcome.message')}>
      <Button label={t('performers.addFirst')} onPress={addPerformer} />
      <Button
        variant="text"
        label={t('records.welcome.restore')}
        onPress={() => navigation.navigate('Tabs', {screen: 'Settings', params: {pendingAction: 'restore'}})}
      />
    </FullEmptyState>
  );
};
