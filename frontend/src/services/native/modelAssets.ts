import type { ModelName } from '../practice';

export const MODEL_ASSETS: Record<ModelName, number> = {
  pcm: require('../../../assets/models/pcm.onnx'),
  music: require('../../../assets/models/music.onnx'),
  separation: require('../../../assets/models/separation.onnx'),
};
