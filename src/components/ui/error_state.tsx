import type { ReactElement } from 'react';

import { EmptyState } from './empty_state';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry?: () => void;
}

export function ErrorState({
  title = 'Something went wrong',
  message,
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      illustration="error"
      title={title}
      message={message}
      action={onRetry && { label: 'Try again', icon: 'refresh', onPress: () => onRetry() }}
    />
  );
}
