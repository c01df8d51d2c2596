import type { BackgroundTask } from './BackgroundTask';
import type { ServiceContext } from './ServiceContext';

/** The service context of a running app, with its long-lived tasks. */
export interface AppServices extends ServiceContext {
  backgroundTasks: BackgroundTask[];
}

export function createAppServices(context: ServiceContext): AppServices {
  return { ...context, backgroundTasks: [] };
}
