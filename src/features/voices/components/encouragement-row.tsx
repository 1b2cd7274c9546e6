import { SwitchRow } from '@shared/components';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';

interface EncouragementRowProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function EncouragementRow(props: EncouragementRowProps): ReactNode {
  return (
    <SwitchRow
      icon={Megaphone}
      title="Encouragement"
      subtitle="Short tips between calls"
      {...props}
    />
  );
}
