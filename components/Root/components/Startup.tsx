import type {i18n as I18n} from 'i18next';
import {useEffect, useState, type FC, type PropsWithChildren} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {ContainerContext} from '@/hooks/useContainer';
import {createContainer, type Container} from '@/services/createContainer';
import type {Dependencies} from '@/types/dependencies/Dependencies';
import {loadFonts} from '../loadFonts';

interface StartupProps extends PropsWithChildren {
  dependencies: Dependencies;
  i18n: I18n;
}

/** Renders `children` once the fonts, the database and the settings are ready. The splash screen covers the wait. */
export const Startup: FC<StartupProps> = ({dependencies, i18n, children}) => {
  const {showBoundary} = useErrorBoundary();
  const [container, setContainer] = useState<Container | null>(null);

  useEffect(() => {
    Promise.all([createContainer(dependencies, i18n), loadFonts()])
      .then(([createdContainer]) => setContainer(createdContainer))
      .catch(showBoundary);
  }, [dependencies, i18n, showBoundary]);

  return container && <ContainerContext value={container}>{children}</ContainerContext>;
};
