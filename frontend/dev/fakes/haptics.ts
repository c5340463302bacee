import type { Haptics } from '../../src/services/types';

export const silentHaptics: Haptics = { playSelection() {}, playSuccess() {}, playError() {} };
