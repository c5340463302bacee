import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import { colors, radii } from '../../../constants/theme';
import type { AnalysisProgress } from '../../../practice/analysis/analyzeTrack';

export default function AnalysisProgressBar({ progress }: { progress: AnalysisProgress }) {
  const { t } = useTranslation();
  const label = t(`library.stage.${progress.stage}`);

  return (
    <Column gap={6}>
      <Row>
        <AppText variant="caption" color="contentSecondary" grows>
          {label}
        </AppText>
        {progress.stage !== 'queued' && (
          <AppText variant="captionStrong" color="accent" isTabular>
            {Math.round(progress.fraction * 100)}%
          </AppText>
        )}
      </Row>
      <View>
        <ProgressBar
          aria-label={label}
          progress={progress.fraction}
          animatedValue={progress.fraction}
          style={styles.bar}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: radii.full, backgroundColor: colors.outlineSubtle },
});
