import { totalmem } from 'node:os';

import type { AnalysisServices } from '../../src/services/practice';
import { loadNodeModel } from '../practice/nodeModels';
import { createFfmpegDecoder } from './ffmpegDecoder';
import { createNodeFiles } from './nodeFiles';

export function createNodeServices(libraryDirectory: string): AnalysisServices {
  const files = createNodeFiles(libraryDirectory);
  return {
    files,
    decoder: createFfmpegDecoder(files, libraryDirectory),
    loadModel: loadNodeModel,
    totalMemoryBytes: totalmem(),
  };
}
