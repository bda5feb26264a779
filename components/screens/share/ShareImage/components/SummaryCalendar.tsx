import {use, type FC} from 'react';
import {View} from 'react-native';
import type {WeekStart} from '@/contract/fields';
import {useDateFormatter} from '@/hooks/useDateFormatter';
import type {Bucket} from '@/services/StatsService/types';
import {clampNumber} from '@/utils/clampNumber';
import {getCalendarWeeks} from '@/utils/date/calendar';
import {toDayOfMonth} from '@/utils/date/localDate';
import {toYearMonth, type YearMonth} from '@/utils/date/yearMonth';
import {ShareThemeContext} from '../ShareImageContent';
import {ImageText} from './ImageText';

const WEEKDAY_ROW_HEIGHT = 24;
const CELL_GAP = 4;

interface SummaryCalendarProps {
  month: YearMonth;
  buckets: Bucket[];
  weekStart: WeekStart;
  width: number;
  height: number;
}

export const SummaryCalendar: FC<SummaryCalendarProps> = ({month, buckets, weekStart, width, height}) => {
  const theme = use(ShareThemeContext);
  const formatDate = useDateFormatter();
  const weeks = getCalendarWeeks(month, weekStart);
  const eventDates = new Set(buckets.filter((bucket) => bucket.photoCount > 0).map((bucket) => bucket.key));
  const cellHeight = Math.floor(Math.min(width / 7, (height - WEEKDAY_ROW_HEIGHT) / weeks.length)) - CELL_GAP;
  const fontSize = clampNumber(cellHeight * 0.44, 13, 18);

  return (
    <View style={{width, gap: CELL_GAP}}>
      <View className="flex-row items-center" style={{height: WEEKDAY_ROW_HEIGHT, gap: CELL_GAP}}>
        {weeks[0]?.map((date) => (
          <ImageText key={date} size={14} style={{flex: 1, textAlign: 'center'}}>
            {formatDate(date, 'weekdayInitial')}
          </ImageText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} className="flex-row" style={{height: cellHeight, gap: CELL_GAP}}>
          {week.map((date) => {
            const isEventDay = eventDates.has(date);
            return toYearMonth(date) === month ? (
              <View
                key={date}
                className="flex-1 items-center justify-center rounded-[9px]"
                style={{backgroundColor: isEventDay ? theme.accent : theme.panel}}
              >
                <ImageText
                  size={fontSize}
                  weight={isEventDay ? 'extrabold' : 'normal'}
                  color={isEventDay ? theme.onAccent : theme.text}
                >
                  {toDayOfMonth(date)}
                </ImageText>
              </View>
            ) : (
              <View key={date} className="flex-1" />
            );
          })}
        </View>
      ))}
    </View>
  );
};
