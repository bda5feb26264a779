import * as z from 'zod';
import {createTextSchema} from '@/contract/fields';
import {appSettingsSchema} from '@/contract/models';

export const PERFORMER_SORTS = ['manual', 'count', 'name'] as const;
export const SHARE_IMAGE_TYPES = ['monthSummary', 'ranking'] as const;
export const SHARE_THEME_NAMES = ['rose', 'night', 'sky', 'mint', 'lemon', 'lavender'] as const;
export const TOP_N_OPTIONS = [3, 5, 10] as const;
export const MAX_SHARE_TITLE_LENGTH = 30;

/** A time of day as HH:mm. */
const timeOfDaySchema = z.iso.time({precision: -1});

const reminderSettingsSchema = z.object({
  monthEndEnabled: z.boolean(),
  monthEndTime: timeOfDaySchema,
  monthStartEnabled: z.boolean(),
  monthStartTime: timeOfDaySchema,
  scheduledIds: z.array(z.string()),
});

export const shareTitleSchema = createTextSchema(MAX_SHARE_TITLE_LENGTH);

const shareTemplateSchema = z.object({
  type: z.enum(SHARE_IMAGE_TYPES),
  theme: z.enum(SHARE_THEME_NAMES),
  showCounts: z.boolean(),
  topN: z.literal(TOP_N_OPTIONS),
  title: shareTitleSchema,
  /** Identifies the period that `title` was typed for. */
  titlePeriodKey: z.string().nullable(),
});

export const settingsSchema = z.object({
  app: appSettingsSchema,
  performerList: z.object({sort: z.enum(PERFORMER_SORTS)}),
  reminders: reminderSettingsSchema,
  shareTemplate: shareTemplateSchema,
});

export type Settings = z.infer<typeof settingsSchema>;
export type PerformerSort = Settings['performerList']['sort'];
export type ShareTemplate = Settings['shareTemplate'];

export const DEFAULT_SETTINGS: Settings = {
  app: {weekStart: 'sun', lastPerformerId: null},
  performerList: {sort: 'manual'},
  reminders: {
    monthEndEnabled: false,
    monthEndTime: '21:00',
    monthStartEnabled: false,
    monthStartTime: '09:00',
    scheduledIds: [],
  },
  shareTemplate: {type: 'monthSummary', theme: 'rose', showCounts: true, topN: 5, title: '', titlePeriodKey: null},
};
