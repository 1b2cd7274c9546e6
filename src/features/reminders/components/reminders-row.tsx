import { useAppNavigation } from '@core/routes';
import { useSettings } from '@features/settings';
import { ListRow } from '@shared/components';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { formatSchedule } from '../domain';

export function RemindersRow(): ReactNode {
  const navigation = useAppNavigation();
  const { reminders } = useSettings();

  return (
    <ListRow
      icon={Bell}
      title="Reminders"
      subtitle={formatSchedule(reminders)}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
