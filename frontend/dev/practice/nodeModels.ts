import { join } from 'node:path';

import * as onnxRuntime from 'onnxruntime-node';

import type { ModelName, ModelSession } from '../../src/services/practice';
import { createModelSession } from '../../src/services/practiceAdapters';

export function loadNodeModel(name: ModelName): Promise<ModelSession> {
  return createModelSession(
    onnxRuntime,
    name,
    join(__dirname, '../../assets/models', `${name}.onnx`),
  );
}
