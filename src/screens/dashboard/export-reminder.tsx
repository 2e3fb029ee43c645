import { router } from 'expo-router';
import Upload from 'lucide-react-native/icons/upload';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { hasUserRecords } from '../../core/backup/backup-repository';
import { scheduleExportReminder } from '../../core/backup/export-reminder';
import { useAction } from '../../hooks/use-action';
import { useCurrentTime } from '../../hooks/use-current-time';
import { SAVE_ERROR_MESSAGE } from '../../hooks/use-database-mutation';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { usePreference } from '../../hooks/use-preference';
import { useServices } from '../../hooks/use-services';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';
import { sizes, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

export function ExportReminder(): ReactNode {
  const { now } = useCurrentTime();
  const exportReminderAt = usePreference('exportReminderAt');
  return exportReminderAt !== null && now >= exportReminderAt && <DueExportReminder />;
}

function DueExportReminder(): ReactNode {
  const services = useServices();
  const hasRecords = useDatabaseQuery(['hasUserRecords'], hasUserRecords);
  const { mutate: dismissReminder } = useAction(() => scheduleExportReminder(services), {
    errorMessage: SAVE_ERROR_MESSAGE,
  });
  if (!hasRecords) return null;

  return (
    <Row>
      <Touchable style={styles.link} onPress={() => router.push('/settings/export')}>
        <Icon icon={Upload} color="primary" size={16} />
        <Text variant="caption" color="textSecondary" style={styles.message}>
          It’s been a while.{' '}
          <Text variant="caption" weight="medium" color="primary">
            Export a copy of your data
          </Text>
        </Text>
      </Touchable>
      <IconButton
        icon={X}
        label="Dismiss the export reminder"
        variant="plain"
        onPress={() => dismissReminder()}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xs,
  },
  message: { flex: 1 },
});
