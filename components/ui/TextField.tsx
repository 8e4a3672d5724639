import { useState } from 'react';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Platform, TextInput, useWindowDimensions, View } from 'react-native';
import type { TextInputProps } from 'react-native';
import { createStylesHook, useColors } from '@/hooks/useTheme';
import { SPACING } from '@/theme/metrics';
import { TEXT_STYLES } from '@/theme/typography';
import { FieldMessage } from './FieldMessage';
import type { FieldMessageProps } from './FieldMessage';
import { useFieldBoxStyle } from './fieldStyles';
import { Text } from './Text';

const LABEL_LINE_HEIGHT = 18;
const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KEYBOARDS = {
  text: {},
  name: { autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  // The number pads have no minus, slash or quote mark.
  punctuation: {
    ...VERBATIM,
    keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default',
  },
  email: { ...VERBATIM, inputMode: 'email' },
  phone: { inputMode: 'tel' },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps
  extends FieldMessageProps, Omit<ComponentProps<typeof TextInput>, 'style' | 'selection'> {
  label: string;
  /** For a field that the text above it already names. The label stays its accessible name. */
  isLabelHidden?: boolean;
  keyboard?: keyof typeof KEYBOARDS;
  isMonospace?: boolean;
  /** A unit after the text. */
  suffix?: string;
  /** Controls at the right end. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  keyboard = 'text',
  isMonospace,
  suffix,
  trailing,
  error,
  hint,
  selectTextOnFocus,
  onFocus,
  onBlur,
  onChangeText,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const [selection, setSelection] = useState<TextInputProps['selection']>();
  const boxStyle = useFieldBoxStyle({ hasError: Boolean(error), isFocused });
  // The input extends under the label, so that a tap anywhere in the box focuses it.
  const paddingTop = SPACING.sm + (isLabelHidden ? 0 : LABEL_LINE_HEIGHT * fontScale);

  // TextInput's own `selectTextOnFocus` is skipped for `autoFocus` on iOS. In a browser it runs on a
  // timer, which can fire after the first keystroke and select that too.
  function selectAllText(): void {
    setSelection({ start: 0, end: inputProps.value?.length ?? 0 });
    // A selection that stayed controlled would keep the user from moving the caret.
    requestAnimationFrame(() => setSelection(undefined));
  }

  return (
    <View>
      <View style={boxStyle}>
        <View style={styles.inputArea}>
          {isLabelHidden ? null : (
            <Text
              aria-hidden
              variant="caption"
              color="quiet"
              numberOfLines={1}
              style={styles.label}
            >
              {label}
            </Text>
          )}
          <TextInput
            aria-label={label}
            placeholderTextColor={colors.quiet}
            {...KEYBOARDS[keyboard]}
            {...inputProps}
            selection={selection}
            onChangeText={(text) => {
              setSelection(undefined);
              onChangeText?.(text);
            }}
            onFocus={(event) => {
              setIsFocused(true);
              if (selectTextOnFocus) selectAllText();
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={[
              styles.input,
              isMonospace && styles.monospace,
              !inputProps.value && styles.placeholder,
              inputProps.multiline && styles.multiline,
              { paddingTop },
            ]}
          />
        </View>
        {suffix ? (
          <Text variant="caption" color="quiet" style={[styles.suffix, { paddingTop }]}>
            {suffix}
          </Text>
        ) : null}
        {trailing}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  inputArea: { flex: 1 },
  label: { position: 'absolute', top: SPACING.sm, left: SPACING.md, pointerEvents: 'none' },
  input: {
    minHeight: 56,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
    fontFamily: TEXT_STYLES.strong.fontFamily,
    fontSize: TEXT_STYLES.strong.fontSize,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  monospace: { fontFamily: TEXT_STYLES.mono.fontFamily },
  placeholder: { fontFamily: TEXT_STYLES.body.fontFamily },
  multiline: { ...TEXT_STYLES.body, minHeight: 104, textAlignVertical: 'top' },
  suffix: { flexShrink: 0, paddingRight: SPACING.md, paddingBottom: SPACING.sm },
}));
