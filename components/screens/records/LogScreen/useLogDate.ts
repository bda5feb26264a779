import {useState} from 'react';
import type {LocalDate} from '@/contract/fields';
import {useForegroundListener} from '@/hooks/useForegroundListener';
import {useToday} from '@/hooks/useToday';
import {getToday} from '@/utils/date/localDate';

interface LogDate {
  date: LocalDate;
  today: LocalDate;
  selectDate: (date: LocalDate) => void;
}

/** The date follows today until the user picks another one, which lasts until the app resumes on a later day. */
export function useLogDate(): LogDate {
  const today = useToday();
  const [selection, setSelection] = useState<{date: LocalDate; selectedOn: LocalDate} | null>(null);

  useForegroundListener(() => {
    if (selection?.selectedOn !== getToday()) {
      setSelection(null);
    }
  });

  return {
    date: selection?.date ?? today,
    today,
    selectDate: (date) => setSelection(date === today ? null : {date, selectedOn: today}),
  };
}
