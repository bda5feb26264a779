import Ionicons from '@expo/vector-icons/Ionicons';
import {createBottomTabNavigator, type BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {TabDataProvider} from '@/components/providers/TabDataProvider/TabDataProvider';
import {PerformersScreen} from '@/components/screens/performers/PerformersScreen/PerformersScreen';
import {LogScreen} from '@/components/screens/records/LogScreen/LogScreen';
import {SettingsScreen} from '@/components/screens/settings/SettingsScreen/SettingsScreen';
import {StatsScreen} from '@/components/screens/stats/StatsScreen/StatsScreen';
import {usePalette} from '@/hooks/usePalette';
import {useReminderRescheduling} from '@/hooks/useReminderRescheduling';
import {playSelectionHaptic} from '@/utils/haptics';
import {FONT_FAMILIES, FONT_SIZES, TAB_BAR_HEIGHT} from '@/utils/theme/tokens';
import type {TabParamList} from './types/paramLists';
import {useReminderNavigation} from './useReminderNavigation';

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  title: string,
  icon: 'add-circle' | 'people' | 'stats-chart' | 'settings',
): BottomTabNavigationOptions {
  return {
    title,
    // The default label is in English on iOS.
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({focused, color}) => <Ionicons name={focused ? icon : `${icon}-outline`} size={25} color={color} />,
  };
}

export const TabNavigator: FC = () => {
  const {t} = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  useReminderNavigation();
  useReminderRescheduling();

  return (
    <Tab.Navigator
      screenLayout={({route, children}) => <TabDataProvider routeKey={route.key}>{children}</TabDataProvider>}
      screenListeners={{tabPress: playSelectionHaptic}}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: palette.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {fontFamily: FONT_FAMILIES.semibold, fontSize: FONT_SIZES.chart, lineHeight: 14},
        tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0},
      }}
    >
      <Tab.Screen name="Log" component={LogScreen} options={createTabOptions(t('records.title'), 'add-circle')} />
      <Tab.Screen
        name="Performers"
        component={PerformersScreen}
        options={createTabOptions(t('performers.title'), 'people')}
      />
      <Tab.Screen name="Stats" component={StatsScreen} options={createTabOptions(t('stats.title'), 'stats-chart')} />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('settings.title'), 'settings')}
      />
    </Tab.Navigator>
  );
};
