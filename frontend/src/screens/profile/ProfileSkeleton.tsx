import Column from '../../components/Column';
import Row from '../../components/Row';
import Skeleton, { SkeletonBlock } from '../../components/Skeleton';
import { spacing } from '../../constants/theme';

export default function ProfileSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={120} />
      <Column align="center" gap={spacing.small}>
        <SkeletonBlock width="55%" height={22} />
        <SkeletonBlock width="70%" height={14} />
        <Row gap={spacing.huge}>
          {[0, 1, 2].map((index) => (
            <SkeletonBlock key={index} width={60} height={36} />
          ))}
        </Row>
      </Column>
      {[44, 60, 60, 160].map((height, index) => (
        <SkeletonBlock key={index} height={height} />
      ))}
    </Skeleton>
  );
}
