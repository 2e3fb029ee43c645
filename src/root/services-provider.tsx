import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';

import { ErrorScreen } from './error-screen';
import { startApp } from '../core/startup/start-app';
import { NewerSchemaError } from '../db/migrations';
import { ServicesContext } from '../hooks/use-services';
import type { Services } from '../services/services';

export interface ServicesProviderProps {
  services: Services;
  /** Called when the start has succeeded or failed, so that the splash screen can close. */
  onStartSettled?: () => void;
  children: ReactNode;
}

/** Starts the app, and renders `children` once the database is open. */
export function ServicesProvider({ services, onStartSettled, children }: ServicesProviderProps): ReactNode {
  const {
    mutate: start,
    data: appServices,
    error,
  } = useMutation({
    mutationFn: startApp,
    onSettled: () => onStartSettled?.(),
  });

  useEffect(() => start(services), [start, services]);

  if (error instanceof NewerSchemaError) {
    return (
      <ErrorScreen
        title="Update the app to continue."
        message="A newer version saved your data. It is safe, and it opens again after the update."
        error={error}
        onRetry={() => start(services)}
      />
    );
  }
  if (error) {
    return (
      <ErrorScreen
        title="The app couldn’t start."
        message="Nothing has been erased. Check that your phone has free space."
        error={error}
        onRetry={() => start(services)}
      />
    );
  }
  return appServices && <ServicesContext value={appServices}>{children}</ServicesContext>;
}
