import { useAppNavigation } from '@core/routes';
import { AccountSection, LegalLinks } from '@features/account';
import { AchievementGrid } from '@features/achievements';
import { LifetimeStats } from '@features/history';
import { RemindersRow } from '@features/reminders';
import { SubscriptionSection } from '@features/subscription';
import { ListRow, RowGroup, Section, TabScreen, Text } from '@shared/components';
import Constants from 'expo-constants';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { CoachingSection } from '../components/coaching-section';

export function MeScreen(): ReactNode {
  const navigation = useAppNavigation();

  return (
    <TabScreen title="Me">
      <LifetimeStats />
      <RowGroup>
        <ListRow
          icon={ChartColumn}
          title="History"
          subtitle="Every session, kept on this phone"
          onPress={() => navigation.navigate('History')}
        />
        <RemindersRow />
      </RowGroup>
      <CoachingSection />
      <SubscriptionSection />
      <AccountSection />
      <Section label="Milestones">
        <AchievementGrid discipline={null} />
      </Section>
      <Section label="About">
        <RowGroup>
          <ListRow
            icon={HeartPulse}
            title="Safety notice"
            subtitle="Solo practice only. Not medical advice."
            onPress={() => navigation.navigate('SafetyNotice')}
          />
          <ListRow icon={BookOpen} title="Credits" onPress={() => navigation.navigate('Credits')} />
          <ListRow
            icon={Info}
            title="Version"
            accessory={<Text color="textSecondary">{Constants.expoConfig?.version}</Text>}
          />
        </RowGroup>
      </Section>
      <LegalLinks />
    </TabScreen>
  );
}
