import {useRef, useState, type ComponentRef, type FC} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Screen} from '@/components/blocks/Screen/Screen';
import {SegmentedControl} from '@/components/blocks/SegmentedControl/SegmentedControl';
import {StackHeader} from '@/components/blocks/StackHeader/StackHeader';
import {useCategoryFilter} from '@/hooks/useCategoryFilter';
import {usePeriodStats} from '@/hooks/usePeriodStats';
import {useSettings} from '@/hooks/useSettings';
import {useStackContentStyle} from '@/hooks/useStackContentStyle';
import type {StackScreenProps} from '@/routes/types/paramLists';
import {SHARE_IMAGE_TYPES} from '@/services/SettingsService/settingsSchema';
import {getPeriodKey} from '@/utils/date/period';
import {CaptureView} from './components/CaptureView';
import {ExportActions} from './components/ExportActions';
import {OptionsRow} from './components/OptionsRow';
import {OPTIONS_SHEET_HEIGHT, OptionsSheet} from './components/OptionsSheet';
import {Preview} from './components/Preview';
import {useShareOptions} from './useShareOptions';

const BUCKET_UNITS = {day: 'day', month: 'day', year: 'month', allTime: 'year'} as const;

export const ShareImageScreen: FC<StackScreenProps<'ShareImage'>> = ({route}) => {
  const {t} = useTranslation();
  const {period} = route.params;
  const {filter, filterName} = useCategoryFilter(route.params.filter);
  const stats = usePeriodStats(period, filter, BUCKET_UNITS[period.type]);
  const [{weekStart}] = useSettings('app');
  const [options, updateOptions] = useShareOptions(period);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const contentStyle = useStackContentStyle();
  const captureViewRef = useRef<ComponentRef<typeof View>>(null);

  const isRankingTitle = options.type === 'ranking' && period.type !== 'day';
  const defaultTitle = t(isRankingTitle ? 'share.image.rankingTitle' : `share.image.title.${period.type}`);
  const content = {...options, title: options.title || defaultTitle, period, filterName, stats, weekStart};

  return (
    <Screen>
      <StackHeader title={t('share.title')} />
      <ScrollView contentContainerStyle={{...contentStyle, flexGrow: 1}}>
        <View className="grow gap-3" style={{paddingBottom: isSheetOpen ? OPTIONS_SHEET_HEIGHT : 0}}>
          {period.type !== 'day' && !isSheetOpen && (
            <SegmentedControl
              label={t('share.typeLabel')}
              options={SHARE_IMAGE_TYPES}
              value={options.type}
              getOptionLabel={(type) => t(type === 'ranking' ? 'share.ranking' : `share.summary.${period.type}`)}
              onChange={(type) => updateOptions({type})}
            />
          )}
          <Preview content={content} />
          {!isSheetOpen && (
            <>
              <OptionsRow options={options} onPress={() => setIsSheetOpen(true)} />
              <ExportActions
                captureViewRef={captureViewRef}
                fileName={`nanmai-${getPeriodKey(period)}.png`}
                isEmpty={stats.photoCount === 0}
              />
            </>
          )}
        </View>
      </ScrollView>
      <CaptureView ref={captureViewRef} content={content} />
      {isSheetOpen && (
        <OptionsSheet
          options={options}
          defaultTitle={defaultTitle}
          onChange={updateOptions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
};
