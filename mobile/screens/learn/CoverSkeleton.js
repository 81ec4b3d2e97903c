import { SkeletonBlock, SkeletonCard } from '../../components/Skeleton';

export function CoverSkeleton() {
  return (
    <SkeletonCard>
      <SkeletonBlock height={160} />
      <SkeletonBlock width="75%" height={22} />
      <SkeletonBlock />
      <SkeletonBlock width="55%" />
    </SkeletonCard>
  );
}
