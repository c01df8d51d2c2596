import type { ServiceContext } from '../ServiceContext';
import { revertDays, type DayChange } from './updateDays';

export function undoDayChanges({ database }: ServiceContext, changes: DayChange[]): Promise<void> {
  return database.write((transaction) => revertDays(transaction, changes));
}
