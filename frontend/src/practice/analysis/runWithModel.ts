import type { ModelName, ModelSession, AnalysisServices } from '../../services/practice';

/** Holds a model in memory only while task runs. */
export async function runWithModel<Result>(
  services: AnalysisServices,
  name: ModelName,
  task: (model: ModelSession) => Promise<Result>,
): Promise<Result> {
  const model = await services.loadModel(name);
  try {
    return await task(model);
  } finally {
    await model.release();
  }
}
