import type {FC, PropsWithChildren} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

export const Screen: FC<PropsWithChildren> = ({children}) => {
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-background" style={{paddingTop: insets.top}}>
      {children}
    </View>
  );
};
