import { type ScreenProps, useAppNavigation } from '@core/routes';
import { DISCIPLINE_LABELS, FOCUS_LABELS, LEVEL_LABELS } from '@core/training';
import { CombinationPreview } from '@features/playback';
import { PremiumButton } from '@features/subscription';
import { StackScreen, Text } from '@shared/components';
import { joinMetadata } from '@shared/format';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CombinationLoader } from '../components/combination-loader';
import { DeleteCombinationButton } from '../components/delete-combination-button';
import { FinishStudyLink } from '../components/finish-study-link';
import { TechniqueList } from '../components/technique-list';
import type { Combination } from '../domain';

function CombinationDetail({ combination }: { combination: Combination }): ReactNode {
  const navigation = useAppNavigation();
  const { id, name, discipline, level, focusTags, strikes, coachingNote, finishId } = combination;
  const isEditable = combination.source === 'user';

  return (
    <StackScreen
      title={name}
      subtitle={joinMetadata(
        DISCIPLINE_LABELS[discipline],
        LEVEL_LABELS[level],
        ...focusTags.map((focus) => FOCUS_LABELS[focus]),
      )}
      accessory={
        <View className="flex-row items-center gap-2">
          <PremiumButton
            label={isEditable ? 'Edit' : 'Make a copy'}
            icon={isEditable ? Pencil : Copy}
            variant="outline"
            size="small"
            onPress={() => navigation.navigate('CombinationBuilder', { combinationId: id })}
          />
          {isEditable && <DeleteCombinationButton combination={combination} />}
        </View>
      }
      footer={
        <PremiumButton
          label="Add to workout"
          icon={Plus}
          onPress={() => navigation.navigate('AddToWorkout', { combinationId: id })}
        />
      }
    >
      <CombinationPreview strikeCodes={strikes} discipline={discipline}>
        {coachingNote !== null && <Text color="textSecondary">{coachingNote}</Text>}
        {finishId !== null && <FinishStudyLink finishId={finishId} />}
      </CombinationPreview>
      <TechniqueList combination={combination} />
    </StackScreen>
  );
}

export function CombinationDetailScreen({ route }: ScreenProps<'CombinationDetail'>): ReactNode {
  return (
    <CombinationLoader combinationId={route.params.combinationId}>
      {(combination) => <CombinationDetail combination={combination} />}
    </CombinationLoader>
  );
}
