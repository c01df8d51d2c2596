import { isValid } from 'date-fns/isValid';
import { number, object, string, type ObjectSchema } from 'yup';
import { toLocalDate } from '../calendar/IsoDate';
import type { WatchCommand } from './WatchCommand';

const COMMAND_SCHEMA: ObjectSchema<WatchCommand> = object({
  id: string().required(),
  date: string()
    .required()
    .matches(/^\d{4}-\d{2}-\d{2}$/)
    .test((date) => isValid(toLocalDate(date))),
  tapTime: number().required().integer().positive().max(Number.MAX_SAFE_INTEGER),
  template: object({
    kind: string()
      .required()
      .oneOf(['dayType', 'shortcut'] as const),
    id: string().required(),
  }).required(),
}).required();

/** Returns `null` when `json` is not a valid command. */
export function parseWatchCommand(json: string): WatchCommand | null {
  try {
    return COMMAND_SCHEMA.validateSync(JSON.parse(json), { strict: true });
  } catch {
    return null;
  }
}
