import {createContext, use} from 'react';
import type {Container} from '@/services/createContainer';

export const ContainerContext = createContext<Container | null>(null);

export function useContainer(): Container {
  const container = use(ContainerContext);
  if (!container) {
    throw new Error('useContainer requires a ContainerContext ancestor');
  }
  return container;
}
