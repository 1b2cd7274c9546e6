import { Icon, InlineAlert, ListRow, RowGroup, Section, Text } from '@shared/components';
import { joinMetadata } from '@shared/format';
import { useOpenLink } from '@shared/hooks';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';

import type { Finish } from '../domain';

export function FightDetails({ finish }: { finish: Finish }): ReactNode {
  const { openLink, errorMessage } = useOpenLink();
  const { winner, opponent, event, year, round, source } = finish;

  return (
    <Section label="The fight">
      <RowGroup>
        <ListRow
          icon={Trophy}
          title={`${winner} beat ${opponent}`}
          subtitle={joinMetadata(event, String(year), `Round ${round}`)}
        />
        <ListRow
          icon={Newspaper}
          title="Read the report"
          subtitle={`${source.name}, in ${source.language}`}
          accessory={<Icon icon={ArrowUpRight} size={18} color="textSecondary" />}
          onPress={() => openLink(source.url)}
        />
      </RowGroup>
      <InlineAlert message={errorMessage} />
      <Text variant="secondary">
        The observed sequence comes from published reports, not from footage. The adaptation and
        notes are Roundcall’s own. No fighter, promoter or coach has endorsed or reviewed them.
      </Text>
    </Section>
  );
}
