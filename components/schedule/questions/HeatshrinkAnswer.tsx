import { compact, uniqBy } from 'es-toolkit';
import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ColourSwatch } from '@/components/colours/ColourSwatch';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { OptionRow } from '@/components/ui/OptionRow';
import { Overlay } from '@/components/ui/overlays/Overlay';
import { VStack } from '@/components/ui/Stack';
import { useLengthUnit, useProjectTables } from '@/hooks/useProject';
import { NO_HEATSHRINK } from '@/lib/cables/cable';
import { describeHeatshrink } from '@/lib/cables/wording';
import { getDefaultHeatshrink, STANDARDS_TABLE_NAMES } from '@/lib/standards/standards';
import type { AnswerProps } from './answerProps';
import { HeatshrinkPanel } from './HeatshrinkPanel';

export function HeatshrinkAnswer({ answer, onChange }: AnswerProps): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const standard = getDefaultHeatshrink(useProjectTables(STANDARDS_TABLE_NAMES), useLengthUnit());
  const choices = uniqBy(compact([NO_HEATSHRINK, standard, answer.heatshrink]), describeHeatshrink);
  const chosenLabel = answer.heatshrink && describeHeatshrink(answer.heatshrink);

  return (
    <VStack>
      <View role="radiogroup" aria-label="Heatshrink">
        {choices.map((heatshrink) => {
          const label = describeHeatshrink(heatshrink);
          return (
            <OptionRow
              key={label}
              label={label}
              leading={
                heatshrink.hsColour ? (
                  <ColourSwatch colour={heatshrink.hsColour} />
                ) : (
                  <Icon icon={Ban} />
                )
              }
              isSelected={label === chosenLabel}
              onPress={() => onChange({ heatshrink })}
            />
          );
        })}
      </View>
      <Button
        variant="secondary"
        label="Set size, colour and cut"
        onPress={() => setIsEditing(true)}
      />
      {isEditing ? (
        <Overlay title="Heatshrink" onClosed={() => setIsEditing(false)}>
          {(close) => (
            <HeatshrinkPanel
              initialHeatshrink={
                answer.heatshrink?.hsEnabled ? answer.heatshrink : { ...standard, hsEnabled: true }
              }
              onDone={(heatshrink) => close(() => onChange({ heatshrink }))}
              onClose={close}
            />
          )}
        </Overlay>
      ) : null}
    </VStack>
  );
}
