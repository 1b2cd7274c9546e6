import { getStrike } from '@features/strikes/domain';
import { IconButton } from '@shared/components';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SequenceEditor } from '../../hooks/use-sequence-editor';

/** Acts on the selected strike. The arrows are the alternative to dragging. */
export function SequenceToolbar({ editor }: { editor: SequenceEditor }): ReactNode {
  const { sequence, selectedItem, moveItem, removeItem } = editor;
  if (!selectedItem) return null;

  const { label } = getStrike(selectedItem.code);

  return (
    <View className="-mr-2 flex-row">
      <IconButton
        icon={ArrowLeft}
        label={`Move ${label} earlier`}
        backgroundColor="card"
        disabled={selectedItem === sequence[0]}
        onPress={() => moveItem(selectedItem, -1)}
      />
      <IconButton
        icon={ArrowRight}
        label={`Move ${label} later`}
        backgroundColor="card"
        disabled={selectedItem === sequence.at(-1)}
        onPress={() => moveItem(selectedItem, 1)}
      />
      <IconButton
        icon={Delete}
        label={`Remove ${label}`}
        backgroundColor="card"
        onPress={() => removeItem(selectedItem)}
      />
    </View>
  );
}
