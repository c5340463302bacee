import music from '../../../assets/models/music.onnx';
import pcm from '../../../assets/models/pcm.onnx';
import separation from '../../../assets/models/separation.onnx';
import stretch from '../../../assets/models/stretch.onnx';
import type { ModelName } from '../practice';

export const MODEL_ASSETS: Record<ModelName, number> = { pcm, music, separation, stretch };
