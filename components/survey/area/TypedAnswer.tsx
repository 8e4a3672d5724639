import { useEffect, useRef, useState } from 'react';
import type { ComponentRef, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { LengthField } from '@/components/ui/LengthField';
import { HStack, VStack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import type { TextFieldProps } from '@/components/ui/TextField';
import { useAutosave } from '@/hooks/forms/useAutosave';
import { useAnswerSelection } from '@/hooks/survey/useAnswerSelection';
import { formatAnswerInput, getLengthUnit, parseTypedAnswer } from '@/lib/survey/answerText';
import type { Question } from '@/lib/survey/questions';
import { NO_VALUE_LABELS } from '@/lib/survey/wording';
import type { ProjectUnit } from '@/lib/units/length';
import type { AnswerControlProps } from './SelectedAnswer';

interface AnswerFieldProps extends TextFieldProps {
  question: Question;
  unit: ProjectUnit;
  value: string;
}

function AnswerField({ question, unit, ...fieldProps }: AnswerFieldProps): ReactElement {
  if (question.kind === 'length')
    return <LengthField {...fieldProps} unit={getLengthUnit(question, unit)} />;
  if (question.kind !== 'number') return <TextField {...fieldProps} multiline />;
  // A custom question may need a minus sign, which the decimal pad lacks.
  const keyboard = question.isCustom ? 'punctuation' : 'decimal';
  return <TextField {...fieldProps} keyboard={keyboard} suffix={question.unit} selectTextOnFocus />;
}

/** A measurement or a text answer, with Unknown and N/A beside it. */
export function TypedAnswer({
  item,
  recorder,
  shouldFocus,
}: AnswerControlProps & { shouldFocus: boolean }): ReactElement {
  const { question, answer } = item;
  const { unit } = recorder;
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [hasDraft, setHasDraft] = useState(false);
  const storedText = formatAnswerInput(question, answer, unit);
  const { selectedKey, toggleKey } = useAnswerSelection(item, recorder);
  const autosave = useAutosave({
    initialText: storedText,
    save: (transaction, typedText) =>
      recorder.saveValue(
        transaction,
        question,
        parseTypedAnswer(question, typedText, unit).answerValue,
      ),
  });
  const text = hasDraft ? autosave.text : storedText;
  const { answerValue, error } = parseTypedAnswer(question, text, unit);
  // Once the draft is stored, the field follows the answer, which Undo or a room copy can change.
  if (hasDraft && !isFocused && answerValue.value === (answer?.value ?? null)) setHasDraft(false);

  useEffect(() => {
    if (shouldFocus) inputRef.current?.focus();
  }, [shouldFocus]);

  function changeText(nextText: string): void {
    setHasDraft(true);
    autosave.changeText(nextText);
  }

  function replaceText(key: string, label: string): void {
    inputRef.current?.blur();
    setHasDraft(false);
    if (autosave.error) autosave.changeText('');
    toggleKey(key, text ? `Answer changed to ${label}` : undefined);
  }

  return (
    <>
      <HStack align="flex-start" wrap style={styles.row}>
        <View style={question.kind === 'text' ? styles.textField : styles.measurementField}>
          <AnswerField
            ref={inputRef}
            question={question}
            unit={unit}
            label={question.text}
            isLabelHidden
            value={text}
            error={hasDraft || answer?.state === 'invalid' ? error : undefined}
            onChangeText={changeText}
            onFocus={() => {
              setIsFocused(true);
              recorder.setCurrentQuestion(question);
            }}
            onBlur={() => setIsFocused(false)}
          />
        </View>
        <View style={styles.chips}>
          <ChipRow wrap>
            {Object.entries(NO_VALUE_LABELS).map(([key, label]) => (
              <Chip
                key={key}
                label={label}
                isSelected={key === selectedKey}
                onPress={() => replaceText(key, label)}
              />
            ))}
          </ChipRow>
        </View>
      </HStack>
      {autosave.error ? (
        <HStack>
          <VStack grow>
            <FieldMessage error={autosave.error} />
          </VStack>
          <Button label="Retry" variant="text" onPress={autosave.retry} />
        </HStack>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  textField: { width: '100%' },
  measurementField: { flexGrow: 1, flexShrink: 1, flexBasis: 116 },
  // Centres the chips on the field's box, whatever message is below it.
  chips: { maxWidth: '100%', paddingTop: 5 },
});
