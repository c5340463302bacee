import { Platform } from 'react-native';

/**
 * UIKit can drop a request to present or dismiss a view controller while another is still closing,
 * and neither an unmounted Modal nor the image picker reports the end of that animation.
 */
export const MODAL_DISMISSAL_MS = Platform.OS === 'ios' ? 550 : 0;
