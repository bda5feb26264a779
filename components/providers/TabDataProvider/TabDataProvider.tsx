import {useNavigationState} from '@react-navigation/native';
import {use, useState, type FC, type PropsWithChildren} from 'react';
import {DataVersionContext} from '@/hooks/useLocalQuery';

interface TabDataProviderProps extends PropsWithChildren {
  routeKey: string;
}

/** Keeps a hidden tab at the data version that it last showed, so that a Save does not run the tab's queries. */
export const TabDataProvider: FC<TabDataProviderProps> = ({routeKey, children}) => {
  const isSelected = useNavigationState((state) => state.routes[state.index]?.key === routeKey);
  const latestVersion = use(DataVersionContext);
  const [shownVersion, setShownVersion] = useState(latestVersion);
  if (isSelected && shownVersion !== latestVersion) {
    setShownVersion(latestVersion);
  }

  return <DataVersionContext value={shownVersion}>{children}</DataVersionContext>;
};
