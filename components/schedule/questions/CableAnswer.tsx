import { compact, uniqBy } from 'es-toolkit';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CablePicker } from '@/components/catalog/CablePicker';
import { CableSpecArt } from '@/components/catalog/CableSpecArt';
import { Button } from '@/components/ui/Button';
import { OptionRow } from '@/components/ui/OptionRow';
import { VStack } from '@/components/ui/Stack';
import { useCatalog } from '@/hooks/useCatalog';
import { findCableType } from '@/lib/schedule/entryNames';
import { suggestCables } from '@/lib/schedule/suggestions';
import type { AnswerProps } from './answerProps';

export function CableAnswer({ question, answer, onChange }: AnswerProps): ReactElement {
  const catalog = useCatalog();
  const [isPicking, setIsPicking] = useState(false);
  const suggestions = useMemo(() => suggestCables(question.text, catalog), [question, catalog]);
  const chosenSpec = catalog.cableSpecs.findById(answer.cableSpecId ?? null);
  const specs = uniqBy(compact([...suggestions, chosenSpec]), ({ id }) => id);

  return (
    <VStack>
      {specs.length > 0 ? (
        <View role="radiogroup" aria-label="Cable">
          {specs.map((spec) => (
            <OptionRow
              key={spec.id}
              label={spec.name}
              description={catalog.cableTypes.getById(spec.cableTypeId).name}
              leading={<CableSpecArt spec={spec} />}
              isSelected={spec.id === answer.cableSpecId}
              onPress={() => onChange({ cableSpecId: spec.id })}
            />
          ))}
        </View>
      ) : null}
      <Button
        variant="secondary"
        icon={Search}
        label={specs.length > 0 ? 'Another cable' : 'Choose a cable'}
        onPress={() => setIsPicking(true)}
      />
      {isPicking ? (
        <CablePicker
          cableSpecId={answer.cableSpecId}
          initialTypeId={findCableType(question.text, catalog)?.id}
          onPick={(spec) => onChange({ cableSpecId: spec.id })}
          onClosed={() => setIsPicking(false)}
        />
      ) : null}
    </VStack>
  );
}
