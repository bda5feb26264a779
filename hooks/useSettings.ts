import {useCallback, useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import type {Settings} from '@/services/SettingsService/settingsSchema';
import {showErrorToast} from '@/utils/toast';
import {useContainer} from './useContainer';

/** Returns one section of the settings and a function that changes it. */
export function useSettings<Section extends keyof Settings>(
  section: Section,
): [Settings[Section], (changes: Partial<Settings[Section]>) => void] {
  const {t} = useTranslation();
  const {settingsService} = useContainer();
  const subscribe = useCallback(
    (listener: () => void) => settingsService.addChangeListener(listener),
    [settingsService],
  );
  const settings = useSyncExternalStore(subscribe, () => settingsService.getSettings()[section]);

  function updateSettings(changes: Partial<Settings[Section]>): void {
    settingsService.updateSettings(section, changes).catch(() => showErrorToast(t('common.writeFailed')));
  }

  return [settings, updateSettings];
}
