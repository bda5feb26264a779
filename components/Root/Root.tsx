import '@/utils/theme/global.css';
import {StatusBar} from 'expo-status-bar';
import type {FC} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {I18nextProvider} from 'react-i18next';
import {View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {QueryProvider} from '@/components/providers/QueryProvider/QueryProvider';
import {RootNavigator} from '@/routes/RootNavigator';
import type {Dependencies} from '@/types/dependencies/Dependencies';
import {MAX_SCREEN_WIDTH} from '@/utils/theme/tokens';
import {ErrorScreen} from './components/ErrorScreen';
import {Startup} from './components/Startup';
import {ToastHost} from './components/ToastHost';
import {useDeviceI18n} from './useDeviceI18n';

interface RootProps {
  dependencies: Dependencies;
}

export const Root: FC<RootProps> = ({dependencies}) => {
  const i18n = useDeviceI18n();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <StatusBar style="auto" />
            <View className="flex-1 items-center bg-background">
              <View className="w-full flex-1 overflow-hidden" style={{maxWidth: MAX_SCREEN_WIDTH}}>
                <ErrorBoundary FallbackComponent={ErrorScreen}>
                  <Startup dependencies={dependencies} i18n={i18n}>
                    <QueryProvider>
                      <RootNavigator />
                      <ToastHost />
                    </QueryProvider>
                  </Startup>
                </ErrorBoundary>
              </View>
            </View>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
