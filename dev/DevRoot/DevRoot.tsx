import {Root} from '@/components/Root/Root';
import {useEffect, useState, type FC} from 'react';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {createDevEnvironment} from '../createDevEnvironment';
import type {BannerMessage, DevEnvironment, DialogRequest} from '../types';
import {Banner} from './components/Banner';
import {DevPanel} from './components/DevPanel';
import {DialogOverlay} from './components/DialogOverlay';

export const DevRoot: FC = () => {
  const [environment, setEnvironment] = useState<DevEnvironment | null>(null);
  const [banner, setBanner] = useState<BannerMessage | null>(null);
  const [dialog, setDialog] = useState<DialogRequest | null>(null);
  const [launchCount, setLaunchCount] = useState(0);

  useEffect(() => {
    void createDevEnvironment({showBanner: setBanner, showDialog: setDialog}).then(setEnvironment);
  }, []);

  return (
    environment && (
      <SafeAreaProvider>
        <Root key={launchCount} dependencies={environment.dependencies} />
        <DevPanel environment={environment} onRelaunch={() => setLaunchCount(launchCount + 1)} />
        {banner && <Banner message={banner} onClose={() => setBanner(null)} />}
        {dialog && <DialogOverlay request={dialog} onClose={() => setDialog(null)} />}
      </SafeAreaProvider>
    )
  );
};
