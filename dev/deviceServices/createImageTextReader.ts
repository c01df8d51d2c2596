import type { Buffer } from 'node:buffer';
import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import type { TextFragment } from '../../src/domain/recognition/layout/TextFragment';
import { splitIntoFragments } from './splitIntoFragments';

// Each model also reads its script's other languages, and each added one slows down noisy photos.
const LANGUAGES = ['fra', 'deu', 'ukr'];

export interface ImageTextReader {
  readText(image: Buffer): Promise<TextFragment[]>;
  close(): Promise<void>;
}

async function startWorker(): Promise<Worker> {
  // tesseract.js loads all models from one directory, and each model has its own package.
  const modelDirectory = await mkdtemp(join(tmpdir(), 'mensio-tessdata-'));
  for (const language of LANGUAGES) {
    const fileName = `${language}.traineddata.gz`;
    const modelPath = require.resolve(`@tesseract.js-data/${language}/4.0.0_best_int/${fileName}`);
    await copyFile(modelPath, join(modelDirectory, fileName));
  }
  const worker = await createWorker(LANGUAGES, OEM.LSTM_ONLY, {
    langPath: modelDirectory,
    cacheMethod: 'none',
    // Without a handler, a rejected job also throws an uncaught exception.
    errorHandler: () => undefined,
  });
  await rm(modelDirectory, { recursive: true });
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SINGLE_BLOCK, debug_file: '/dev/null' });
  return worker;
}

/** Starts Tesseract on the first call to `readText`. */
export function createImageTextReader(): ImageTextReader {
  let workerStartup: Promise<Worker> | undefined;
  return {
    async readText(image) {
      workerStartup ??= startWorker();
      const worker = await workerStartup;
      const { data } = await worker.recognize(image, { rotateAuto: true }, { blocks: true });
      return (data.blocks ?? [])
        .flatMap(({ paragraphs }) => paragraphs)
        .flatMap(({ lines }) => lines)
        .flatMap(splitIntoFragments);
    },
    async close() {
      await (await workerStartup)?.terminate();
    },
  };
}
