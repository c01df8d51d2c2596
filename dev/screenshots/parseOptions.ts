import { parseArgs } from 'node:util';
import { boolean, number, object, string, type InferType } from 'yup';
import { LANGUAGES } from '../../src/domain/preferences/Language';
import { SCENARIOS } from './scenarios';

const OPTIONS_SCHEMA = object({
  language: string().oneOf(LANGUAGES).default('en').label('--language'),
  theme: string()
    .oneOf(['light', 'dark'] as const)
    .default('light')
    .label('--theme'),
  size: string()
    .matches(/^[1-9]\d*x[1-9]\d*$/, '--size must be <width>x<height>, such as 360x640')
    .default('390x844'),
  textScale: number().min(0.5).max(2).default(1).label('--text-scale'),
  scenarioName: string().oneOf(Object.keys(SCENARIOS)).label('--only'),
  skipsBuild: boolean().default(false),
});

export type ScreenshotOptions = InferType<typeof OPTIONS_SCHEMA>;

export function parseOptions(args: string[]): ScreenshotOptions {
  const { values } = parseArgs({
    args,
    options: {
      language: { type: 'string' },
      theme: { type: 'string' },
      size: { type: 'string' },
      'text-scale': { type: 'string' },
      only: { type: 'string' },
      'skip-build': { type: 'boolean' },
    },
  });
  return OPTIONS_SCHEMA.validateSync({
    language: values.language,
    theme: values.theme,
    size: values.size,
    textScale: values['text-scale'],
    scenarioName: values.only,
    skipsBuild: values['skip-build'],
  });
}
