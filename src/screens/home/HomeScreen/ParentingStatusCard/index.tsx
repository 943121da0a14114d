import { useNavigation } from '@react-navigation/native';

import { useCoparent } from '@/hooks/useCoparent';
import { ParentingStatusRow } from '@/screens/coparenting/ParentingStatusRow';

export function ParentingStatusCard() {
  const navigation = useNavigation();
  const coparent = useCoparent();
  if (!coparent?.hasSchedule) return null;
  return (
    <ParentingStatusRow
      coparentName={coparent.name}
      onPress={() => navigation.navigate('Coparenting', { section: 'schedule' })}
    />
  );
}
