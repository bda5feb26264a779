import {useSettings} from '@/hooks/useSettings';
import type {ShareTemplate} from '@/services/SettingsService/settingsSchema';
import type {Period} from '@/types/models/Period';
import {getPeriodKey} from '@/utils/date/period';

export type ShareOptions = Omit<ShareTemplate, 'titlePeriodKey'>;

/** Returns the remembered options for `period`. A title applies only to its own period, and a day is a ranking. */
export function useShareOptions(period: Period): [ShareOptions, (changes: Partial<ShareOptions>) => void] {
  const [{titlePeriodKey, ...template}, updateTemplate] = useSettings('shareTemplate');
  const periodKey = getPeriodKey(period);

  return [
    {
      ...template,
      type: period.type === 'day' ? 'ranking' : template.type,
      title: titlePeriodKey === periodKey ? template.title : '',
    },
    (changes) => updateTemplate(changes.title === undefined ? changes : {...changes, titlePeriodKey: periodKey}),
  ];
}
