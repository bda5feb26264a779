import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useContainer} from '@/hooks/useContainer';
import {ALL_CATEGORIES} from '@/types/models/CategoryFilter';

/** Opens Stats at the month that a tapped reminder was about. */
export function useReminderNavigation(): void {
  const navigation = useNavigation();
  const {reminderService} = useContainer();

  useEffect(
    () =>
      reminderService.addTapListener(({kind, month}) => {
        const suggestedMonth = kind === 'monthStart' ? month : undefined;
        navigation.navigate(
          'Tabs',
          {screen: 'Stats', params: {period: {type: 'month', month}, filter: ALL_CATEGORIES, suggestedMonth}},
          {pop: true},
        );
      }),
    [navigation, reminderService],
  );
}
