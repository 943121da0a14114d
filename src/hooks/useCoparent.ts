import type { Coparent } from '@/lib/domain/coparenting/coparent';
import { useGetCoparentQuery } from '@/store/coparent';

/** Returns null while co-parenting is off, and until the profile has loaded. */
export function useCoparent(): Coparent | null {
  const { data: coparent } = useGetCoparentQuery();
  return coparent?.isEnabled ? coparent : null;
}
