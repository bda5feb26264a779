import {useCallback, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '@/components/blocks/Screen/Screen';
import {TabHeader} from '@/components/blocks/TabHeader/TabHeader';
import {useRecentPerformers} from '@/hooks/useRecentPerformers';
import {useSettings} from '@/hooks/useSettings';
import type {TabScreenProps} from '@/routes/types/paramLists';
import {toYearMonth} from '@/utils/date/yearMonth';
import {DatePicker} from '../DatePicker/DatePicker';
import {BackdateBanner} from './components/BackdateBanner';
import {LogForm} from './components/LogForm';
import {MonthRecordList} from './components/MonthRecordList';
import {NoPerformerState} from './components/NoPerformerState';
import {useLogDate} from './useLogDate';

export const LogScreen: FC<TabScreenProps<'Log'>> = ({navigation, route}) => {
  const {t} = useTranslation();
  const {date, today, selectDate} = useLogDate();
  const [{lastPerformerId}] = useSettings('app');
  const performers = useRecentPerformers();
  const activeIds = performers.filter((performer) => !performer.archived).map((performer) => performer.id);
  const performerId =
    [route.params?.performerId, lastPerformerId].find((id) => id && activeIds.includes(id)) ?? activeIds[0];

  const selectPerformer = useCallback(
    (selectedId: string) => navigation.setParams({performerId: selectedId}),
    [navigation],
  );

  if (!performerId) {
    return (
      <Screen>
        <TabHeader title={t('records.title')} />
        <NoPerformerState hasArchivedPerformers={performers.length > 0} />
      </Screen>
    );
  }
  return (
    <Screen>
      <TabHeader title={t('records.title')}>
        <DatePicker date={date} isHighlighted={date !== today} onChange={selectDate} />
      </TabHeader>
      <MonthRecordList month={toYearMonth(date)}>
        {date !== today && <BackdateBanner onBackToToday={() => selectDate(today)} />}
        <LogForm date={date} performerId={performerId} onPerformerChange={selectPerformer} />
      </MonthRecordList>
    </Screen>
  );
};
