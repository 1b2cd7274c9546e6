import { useCombinationPreview } from '@features/playback';
import { Button, InlineAlert, StackScreen, Text, UnsavedChangesGuard } from '@shared/components';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { type CombinationFormValues, MAX_STRIKE_COUNT } from '../../domain';
import { useSequenceEditor } from '../../hooks/use-sequence-editor';
import { BuilderDisciplineField } from './builder-discipline-field';
import { BuilderPreviewOverlay } from './builder-preview-overlay';
import { SequenceCard } from './sequence-card';
import { StrikePalette } from './strike-palette';

/**
 * In a shorter window, a sticky sequence of eight long strikes would cover the palette. There it
 * scrolls away, and the footer shows its error.
 */
const MIN_STICKY_WINDOW_HEIGHT = 660;
const SEQUENCE_CARD_INDEX = 1;

interface BuilderSequenceStepProps {
  title: string;
  onContinue: () => void;
}

export function BuilderSequenceStep({ title, onContinue }: BuilderSequenceStepProps): ReactNode {
  const { control, trigger } = useFormContext<CombinationFormValues>();
  const { isDirty } = useFormState({ control });
  const discipline = useWatch({ control, name: 'discipline' });
  const { height, fontScale } = useWindowDimensions();
  const isSequenceSticky = height / fontScale >= MIN_STICKY_WINDOW_HEIGHT;
  const editor = useSequenceEditor();
  const strikeCodes = editor.sequence.map(({ code }) => code);
  const { isPlaying, activeIndex, togglePreview } = useCombinationPreview(strikeCodes);
  const calledItem = activeIndex === null ? undefined : editor.sequence[activeIndex];

  async function continueIfValid(): Promise<void> {
    if (await trigger('sequence')) onContinue();
  }

  return (
    <StackScreen
      isScrollable={false}
      accessory={
        <Text variant="secondary">
          {strikeCodes.length} of {MAX_STRIKE_COUNT} strikes
        </Text>
      }
      footer={
        <>
          {!isSequenceSticky && <InlineAlert message={editor.error} />}
          <View className="flex-row gap-2">
            <Button
              label={isPlaying ? 'Stop' : 'Preview'}
              icon={isPlaying ? Square : Play}
              variant="secondary"
              className="min-w-[126px]"
              disabled={strikeCodes.length === 0}
              onPress={togglePreview}
            />
            <Button
              label="Name and save"
              className="flex-1"
              onPress={() => void continueIfValid()}
            />
          </View>
        </>
      }
    >
      <View className="-mx-4 flex-1 overflow-hidden border-b border-border">
        <ScrollView stickyHeaderIndices={isSequenceSticky ? [SEQUENCE_CARD_INDEX] : []}>
          <View className="gap-2 px-4 pb-2">
            <Text variant="title" role="heading" className="max-[359px]:text-[40px]">
              {title}
            </Text>
            <BuilderDisciplineField editor={editor} />
          </View>
          <View className="bg-background px-4 pb-2">
            <SequenceCard
              error={isSequenceSticky ? editor.error : undefined}
              editor={editor}
              highlightedItem={isPlaying ? calledItem : editor.selectedItem}
            />
          </View>
          <View className="px-4 pb-3">
            <StrikePalette
              key={discipline}
              discipline={discipline}
              selectedCodes={strikeCodes}
              onSelect={editor.addStrike}
            />
          </View>
        </ScrollView>
        {isPlaying && <BuilderPreviewOverlay item={calledItem} />}
      </View>
      <UnsavedChangesGuard
        hasUnsavedChanges={isDirty}
        message="Your changes to this combination haven’t been saved."
      />
    </StackScreen>
  );
}
