import { type ReactNode, useRef, useState } from 'react';
import { Pressable, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors, radii, spacing, typography } from '@/constants/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { InlineNote } from './InlineNote';

const SECRET_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
};

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string | null;
  /** Masks the text, with a button that reveals it, and disables suggestions. */
  secret?: boolean;
}

export function TextField({ label, error, secret = false, ...inputProps }: TextFieldProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <View style={styles.field}>
      <View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => inputRef.current?.focus()}
          style={styles.texts}
        >
          <AppText aria-hidden variant="footnote" color="textSecondary">
            {label}
          </AppText>
          <TextInput
            ref={inputRef}
            aria-label={label}
            cursorColor={colors.accent}
            selectionHandleColor={colors.accent}
            placeholderTextColor={colors.textSecondary}
            secureTextEntry={secret && !isRevealed}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[styles.input, inputProps.multiline && styles.multiline]}
            {...(secret && SECRET_INPUT_PROPS)}
            {...inputProps}
          />
        </Pressable>
        {secret && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            color="textSecondary"
            accessibilityLabel={isRevealed ? 'Hide text' : 'Show text'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {!!error && <InlineNote tone="error">{error}</InlineNote>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.surfaceRaised,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  texts: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  // The border of the box shows the focus, so the input has no outline of its own.
  input: {
    minHeight: 28,
    padding: 0,
    fontSize: typography.row.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, paddingTop: spacing.xs, textAlignVertical: 'top' },
});
