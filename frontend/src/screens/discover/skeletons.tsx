import { StyleSheet } from 'react-native';

import type { ProviderKind } from '../../api/generated';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Skeleton, { CardListSkeleton, SkeletonBlock } from '../../components/Skeleton';
import { spacing } from '../../constants/theme';

export function FreeTodaySkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width={96} height={20} />
      <Row style={styles.tiles}>
        {[0, 1, 2, 3, 4, 5].map((index) => (
          <Column key={index} gap={6} align="center">
            <SkeletonBlock width={68} height={88} />
            <SkeletonBlock width={44} height={12} />
            <SkeletonBlock width={30} height={12} />
          </Column>
        ))}
      </Row>
    </Skeleton>
  );
}

export function ResultsSkeleton({ kind }: { kind: ProviderKind }) {
  return (
    <Column gap={10} style={styles.results}>
      <Skeleton>
        <SkeletonBlock width={120} height={20} />
      </Skeleton>
      {kind === 'musician' ? <CardListSkeleton imageSize={96} /> : <VenueListSkeleton />}
    </Column>
  );
}

function VenueListSkeleton() {
  return (
    <Skeleton>
      {[0, 1].map((index) => (
        <Card key={index} padding={spacing.compact} gap={10}>
          <SkeletonBlock height={124} />
          <SkeletonBlock width="55%" height={16} />
          <SkeletonBlock width="80%" height={12} />
          <SkeletonBlock width="65%" height={24} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  results: { paddingTop: spacing.small },
  tiles: { marginRight: -spacing.medium, overflow: 'hidden' },
});
