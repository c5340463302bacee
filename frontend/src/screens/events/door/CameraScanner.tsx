import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';

import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import StateView from '../../../components/StateView';
import { colors, radii, spacing } from '../../../constants/theme';
import { useServices } from '../../../services/context';
import { useCameraPermission } from './useCameraPermission';

const FRAME_SIZE = 260;
const FRAME_CORNERS_PATH =
  'M3 56V27Q3 3 27 3H56 M204 3H233Q257 3 257 27V56 M257 204V233Q257 257 233 257H204 M56 257H27Q3 257 3 233V204';

interface CameraScannerProps {
  isChecking: boolean;
  onScan: (code: string) => void;
}

export default function CameraScanner({ isChecking, onScan }: CameraScannerProps) {
  const { t } = useTranslation();
  const { scanner } = useServices();
  const isFocused = useIsFocused();
  const isGranted = useCameraPermission();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (isGranted === false || hasFailed) {
    return (
      <StateView
        icon="camera-outline"
        tone="warning"
        title={t(hasFailed ? 'door.cameraFailed' : 'door.cameraDenied')}
        message={t('door.cameraAlternative')}
        action={
          hasFailed
            ? { label: t('common.retry'), onPress: () => setHasFailed(false) }
            : { label: t('common.openSettings'), onPress: () => Linking.openSettings() }
        }
      />
    );
  }
  return (
    <View style={styles.viewfinder}>
      {isGranted && isFocused && (
        <scanner.Preview isTorchOn={isTorchOn} onScan={onScan} onError={() => setHasFailed(true)} />
      )}
      <View style={styles.frame}>
        <Svg width={FRAME_SIZE} height={FRAME_SIZE} style={StyleSheet.absoluteFill}>
          <Path
            d={FRAME_CORNERS_PATH}
            fill="none"
            stroke={colors.accent}
            strokeWidth={5}
            strokeLinecap="round"
          />
        </Svg>
        {isChecking && <ActivityIndicator size="large" aria-label={t('common.loading')} />}
      </View>
      {isGranted && (
        <>
          <View style={styles.hint}>
            <AppText variant="captionStrong" align="center">
              {t('door.cameraHint')}
            </AppText>
          </View>
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            label={t(isTorchOn ? 'door.torchOff' : 'door.torchOn')}
            color={isTorchOn ? 'onAccent' : 'contentPrimary'}
            backgroundColor={isTorchOn ? 'contentPrimary' : 'scrim'}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.medium,
    overflow: 'hidden',
    padding: spacing.compact,
    borderRadius: radii.sheet,
    backgroundColor: colors.backgroundCard,
  },
  frame: { width: FRAME_SIZE, height: FRAME_SIZE, justifyContent: 'center' },
  hint: {
    paddingHorizontal: spacing.compact,
    paddingVertical: 6,
    borderRadius: radii.card,
    backgroundColor: colors.scrim,
  },
});
