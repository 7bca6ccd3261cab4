import { MissingSiteState } from '@/components/site/MissingSiteState';
import { SkeletonRows } from '@/components/SkeletonRows';

export const MissingRankingState = () => (
  <MissingSiteState
    message="Set your site to see what is well placed tonight."
    skeleton={<SkeletonRows rowCount={5} hasThumbnail />}
  />
);
