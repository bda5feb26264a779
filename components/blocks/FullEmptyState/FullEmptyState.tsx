import type {FC} from 'react';
import {ScrollView, useWindowDimensions} from 'react-native';
import {EmptyState, type EmptyStateProps} from '@/components/blocks/EmptyState/EmptyState';

const PRINT_WIDTH_PER_WINDOW_HEIGHT = 0.13;

/** An empty state that fills the screen. */
export const FullEmptyState: FC<EmptyStateProps> = (emptyStateProps) => {
  const {height} = useWindowDimensions();

  return (
    <ScrollView contentContainerClassName="grow justify-center px-4">
      <EmptyState printWidth={Math.round(height * PRINT_WIDTH_PER_WINDOW_HEIGHT)} {...emptyStateProps} />
    </ScrollView>
  );
};
