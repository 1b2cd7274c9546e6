import { Button, PillGroup, RowGroup, Section, SwitchRow, Text } from '@shared/components';
import { millisecondsInDay } from 'date-fns/constants';
import { reloadAppAsync } from 'expo';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { FAKE_PURCHASE_OUTCOMES } from '../billing-fake';
import { devControls } from '../dev-services';

const { audio, billing, clock, reminderScheduler } = devControls;

function ActionRow({ actions }: { actions: Record<string, () => unknown> }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Object.entries(actions).map(([label, action]) => (
        <Button
          key={label}
          label={label}
          size="small"
          variant="secondary"
          onPress={() => action()}
        />
      ))}
    </View>
  );
}

export function StoreControls(): ReactNode {
  const { outcome } = useStore(billing.state);

  return (
    <Section label="Store">
      <PillGroup
        label="Purchase outcome"
        options={FAKE_PURCHASE_OUTCOMES}
        optionLabels={{
          success: 'Success',
          cancel: 'Cancel',
          pending: 'Pending',
          failure: 'Failure',
        }}
        value={outcome}
        onChange={(value) => billing.state.setState({ outcome: value })}
      />
      <ActionRow
        actions={{ 'Grant Premium': billing.grantPremium, 'Expire Premium': billing.expirePremium }}
      />
    </Section>
  );
}

export function DeviceControls(): ReactNode {
  const { isOffline } = useStore(billing.state);
  const { isPermissionGranted } = useStore(reminderScheduler.state);
  const { offsetMs } = useStore(clock.state);

  return (
    <Section label="Device">
      <RowGroup>
        <SwitchRow
          title="Offline"
          subtitle="The store and the server"
          value={isOffline}
          onChange={(value) => billing.state.setState({ isOffline: value })}
        />
        <SwitchRow
          title="Notification permission"
          subtitle="Browser only"
          value={isPermissionGranted}
          onChange={(value) => reminderScheduler.state.setState({ isPermissionGranted: value })}
        />
      </RowGroup>
      <Text variant="secondary">Date offset in days: {offsetMs / millisecondsInDay}</Text>
      <ActionRow
        actions={{
          'Back 1 day': () => clock.shiftDate(-millisecondsInDay),
          'Forward 1 day': () => clock.shiftDate(millisecondsInDay),
          'Reset date': () => clock.shiftDate(-offsetMs),
        }}
      />
    </Section>
  );
}

export function AudioControls(): ReactNode {
  const { isFailing } = useStore(audio.state);

  return (
    <Section label="Audio">
      <RowGroup>
        <SwitchRow
          title="Player fails to start"
          value={isFailing}
          onChange={(value) => audio.state.setState({ isFailing: value })}
        />
      </RowGroup>
      <ActionRow
        actions={{
          'Start a call': audio.raiseInterruption,
          'End the call': audio.endInterruption,
          'Forward 1 minute': () => audio.seekForward(60_000),
        }}
      />
    </Section>
  );
}

export function DataControls(): ReactNode {
  return (
    <Section label="Data">
      <ActionRow
        actions={{
          'Load sample data': () => devControls.loadSampleData().then(() => reloadAppAsync()),
          'Restart app': reloadAppAsync,
        }}
      />
    </Section>
  );
}
