import {hide as hideSplashScreen} from 'expo-splash-screen';
import {useEffect, type FC} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/blocks/Button/Button';
import {FullEmptyState} from '@/components/blocks/FullEmptyState/FullEmptyState';
import {Screen} from '@/components/blocks/Screen/Screen';

export const ErrorScreen: FC<FallbackProps> = ({resetErrorBoundary}) => {
  const {t} = useTranslation();

  useEffect(() => hideSplashScreen(), []);

  return (
    <Screen>
      <FullEmptyState icon="bandage" title={t('common.crash.title')} message={t('common.crash.message')}>
        <Button label={t('common.retry')} onPress={resetErrorBoundary} />
      </FullEmptyState>
    </Screen>
  );
};
