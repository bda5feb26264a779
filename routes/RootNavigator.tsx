import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {hide as hideSplashScreen} from 'expo-splash-screen';
import type {FC} from 'react';
import {TouchBlocker} from '@/components/blocks/TouchBlocker/TouchBlocker';
import {SheetProvider} from '@/components/providers/SheetProvider/SheetProvider';
import {SignInScreen} from '@/components/screens/backup/SignInScreen/SignInScreen';
import {PerformerCreateScreen} from '@/components/screens/performers/PerformerCreateScreen/PerformerCreateScreen';
import {PerformerEditScreen} from '@/components/screens/performers/PerformerEditScreen/PerformerEditScreen';
import {RecordEditScreen} from '@/components/screens/records/RecordEditScreen/RecordEditScreen';
import {CategoriesScreen} from '@/components/screens/settings/CategoriesScreen/CategoriesScreen';
import {ShareImageScreen} from '@/components/screens/share/ShareImageScreen/ShareImageScreen';
import {PerformerDetailScreen} from '@/components/screens/stats/PerformerDetailScreen/PerformerDetailScreen';
import {TabNavigator} from './TabNavigator';
import type {StackParamList} from './types/paramLists';
import {useNavigationTheme} from './useNavigationTheme';

const Stack = createNativeStackNavigator<StackParamList>();

export const RootNavigator: FC = () => {
  const theme = useNavigationTheme();

  return (
    <NavigationContainer theme={theme} onReady={hideSplashScreen}>
      <SheetProvider>
        <Stack.Navigator
          screenOptions={{headerShown: false}}
          layout={({state, children}) => (
            <>
              {children}
              <TouchBlocker key={state.routes.length} />
            </>
          )}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="RecordEdit" component={RecordEditScreen} />
          <Stack.Screen name="PerformerCreate" component={PerformerCreateScreen} />
          <Stack.Screen name="PerformerEdit" component={PerformerEditScreen} />
          <Stack.Screen name="PerformerDetail" component={PerformerDetailScreen} />
          <Stack.Screen name="Categories" component={CategoriesScreen} />
          <Stack.Screen name="ShareImage" component={ShareImageScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
        </Stack.Navigator>
      </SheetProvider>
    </NavigationContainer>
  );
};
