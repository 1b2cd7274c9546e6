import { ListRow, RowGroup } from '@shared/components';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Maximize from 'lucide-react-native/icons/maximize';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';

export function SafetyPoints(): ReactNode {
  return (
    <RowGroup>
      <ListRow
        icon={User}
        title="For solo practice"
        subtitle="Shadowbox or hit a bag. Roundcall certifies no skill and doesn’t replace in-person coaching."
      />
      <ListRow
        icon={HeartPulse}
        title="Not medical advice"
        subtitle="Ask a doctor if you’re unsure about hard exercise. Stop if you feel pain or dizziness."
      />
      <ListRow
        icon={Maximize}
        title="Clear your space"
        subtitle="Leave room to kick and turn, away from people, pets and furniture. Warm up first."
      />
    </RowGroup>
  );
}
