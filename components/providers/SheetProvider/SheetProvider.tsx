import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {createContext, useCallback, useState, type FC, type PropsWithChildren} from 'react';
import {View} from 'react-native';
import {TouchBlocker} from '@/components/blocks/TouchBlocker/TouchBlocker';

/** Registers an open sheet, and returns the function that unregisters it. */
export const RegisterSheetContext = createContext<(() => () => void) | null>(null);

/** Hosts the sheets, and hides the screens from screen readers while a sheet is open. */
export const SheetProvider: FC<PropsWithChildren> = ({children}) => {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, []);

  return (
    <RegisterSheetContext value={registerSheet}>
      <BottomSheetModalProvider>
        <View className="flex-1" collapsable={false} aria-hidden={openSheetCount > 0}>
          {children}
          <TouchBlocker key={openSheetCount} />
        </View>
      </BottomSheetModalProvider>
    </RegisterSheetContext>
  );
};
