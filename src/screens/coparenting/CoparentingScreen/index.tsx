import { View } from 'react-native';

import { StackHeader } from '@/components/Header';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { StackScreenProps } from '@/navigation/rootStack';
import { useGetCoparentQuery } from '@/store/coparent';

import { Invitation } from './Invitation';
import { LedgerActions } from './LedgerActions';
import { LedgerSection } from './LedgerSection';
import { ScheduleSection } from './ScheduleSection';
import { styles } from './style';

const TITLE = 'Co-parenting';

const SECTION_OPTIONS = [
  { value: 'schedule', label: 'Schedule' },
  { value: 'costs', label: 'Shared costs' },
] as const;

export function CoparentingScreen({ navigation, route }: StackScreenProps<'Coparenting'>) {
  const coparentQuery = useGetCoparentQuery();
  const coparent = coparentQuery.data;

  if (coparent === undefined) {
    return (
      <Screen header={<StackHeader title={TITLE} />}>
        <QueryView query={coparentQuery} skeleton={[64, 400, 126]}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  if (!coparent?.isEnabled) {
    return <Invitation header={<StackHeader title={TITLE} />} savedName={coparent?.name} />;
  }

  const section = route.params?.section ?? (coparent.hasSchedule ? 'schedule' : 'costs');
  const settingsButton = (
    <IconButton
      icon="settings-outline"
      label="Co-parenting settings"
      onPress={() => navigation.navigate('CoparentEditor', { coparent })}
    />
  );
  const header = (
    <>
      <StackHeader title={TITLE} actions={settingsButton} />
      <View style={styles.sectionPicker}>
        <SegmentedControl
          options={SECTION_OPTIONS}
          value={section}
          onChange={(newSection) => navigation.setParams({ section: newSection })}
        />
      </View>
    </>
  );

  return (
    <Screen header={header} footer={section === 'costs' && <LedgerActions coparent={coparent} />}>
      {section === 'schedule' ? (
        <ScheduleSection coparent={coparent} />
      ) : (
        <LedgerSection coparent={coparent} />
      )}
    </Screen>
  );
}
