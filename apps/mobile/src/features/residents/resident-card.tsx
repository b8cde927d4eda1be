import type { ReactElement } from 'react';
import { ErrorBanner } from '../../ui/banner';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';
import { RADII } from '../../ui/theme';
import { MemberCard } from '../bindings/member-card';
import { useResident } from './queries';

/** Shows whose record a form changes. The form does not wait for it. */
export function ResidentCard({ bindingId }: { bindingId: string }): ReactElement {
  const { data: resident, error } = useResident(bindingId);
  if (resident) return <MemberCard member={resident} />;
  if (error) return <ErrorBanner error={error} />;
  return (
    <Skeleton>
      <SkeletonBlock height={141} borderRadius={RADII.hero} />
    </Skeleton>
  );
}
