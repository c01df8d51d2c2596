import { useCallback } from 'react';
import { callService } from '../redux/thunks';
import type { AppServices } from '../services/AppServices';
import { CancellationError } from '../services/Progress';
import { toLocalizedError } from '../services/toLocalizedError';
import { useAdapters } from './useAdapters';
import { useAppDispatch } from './useAppStore';
import { useLocalization } from './useLocalization';
import { useToast } from './useToast';

export type ServiceResult<Value> = { isSuccess: true; value: Value } | { isSuccess: false };

/**
 * Binds `service` to the running app. The returned function never rejects: it shows a failure as
 * a toast. When it resolves, every query already reflects what the service wrote.
 */
export function useService<Arguments extends unknown[], Value>(
  service: (services: AppServices, ...serviceArguments: Arguments) => Promise<Value>,
): (...serviceArguments: Arguments) => Promise<ServiceResult<Value>> {
  const { crashReporter } = useAdapters();
  const { t } = useLocalization();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  return useCallback(
    async (...serviceArguments) => {
      try {
        const value = await dispatch(
          callService((services) => service(services, ...serviceArguments)),
        );
        return { isSuccess: true, value };
      } catch (error) {
        if (!(error instanceof CancellationError)) {
          const { messageKey, values } = toLocalizedError(error, crashReporter);
          showToast({ kind: 'error', message: t(messageKey, values) });
        }
        return { isSuccess: false };
      }
    },
    [crashReporter, dispatch, service, showToast, t],
  );
}
