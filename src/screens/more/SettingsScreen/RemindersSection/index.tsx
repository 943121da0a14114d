import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { useInlineAction } from '@/hooks/useInlineAction';
import { useServices } from '@/hooks/useServices';
import { useSettings } from '@/hooks/useSettings';
import { ReminderBanner } from '@/screens/tasks/ReminderBanner';
import { useReminderAccess } from '@/screens/tasks/useReminderAccess';
import { useUpdateSettingsMutation } from '@/store/settings';

export function RemindersSection() {
  const { notifications } = useServices();
  const { notificationsEnabled } = useSettings();
  const access = useReminderAccess();
  const [updateSettings] = useUpdateSettingsMutation();
  const switching = useInlineAction((isOn: boolean) =>
    updateSettings({ notificationsEnabled: isOn }).unwrap(),
  );
  const openingAlarmSettings = useInlineAction(() => notifications.openExactAlarmSettings());

  return (
    <Section title="Reminders">
      <ListCard>
        <SwitchRow
          title="Task reminders"
          subtitle={notificationsEnabled ? 'For tasks with a reminder set' : 'Nothing will ring'}
          leading={<IconTile icon="notifications" />}
          isOn={notificationsEnabled}
          onChange={(isOn) => void switching.run(isOn)}
        />
        {notificationsEnabled && notifications.hasExactAlarmSettings() && (
          <ListRow
            title="Alarms & reminders"
            subtitle="Allow this so reminders ring on time"
            leading={<IconTile icon="alarm" />}
            hasChevron
            onPress={() => void openingAlarmSettings.run()}
          />
        )}
      </ListCard>
      {access.blocker === 'denied' && <ReminderBanner {...access} />}
    </Section>
  );
}
