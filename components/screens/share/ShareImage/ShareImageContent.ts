import {createContext} from 'react';
import type {WeekStart} from '@/contract/fields';
import type {ShareTemplate} from '@/services/SettingsService/settingsSchema';
import type {PeriodStats} from '@/services/StatsService/types';
import type {Period} from '@/types/models/Period';
import {SHARE_THEMES, type ShareTheme} from '@/utils/theme/shareThemes';

export interface ShareImageContent extends Omit<ShareTemplate, 'titlePeriodKey'> {
  period: Period;
  filterName: string | null;
  stats: PeriodStats;
  weekStart: WeekStart;
}

export const ShareThemeContext = createContext<ShareTheme>(SHARE_THEMES.rose);
