import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { radius, sizes, spacing, typography } from '../tokens';
import { createThemedStyles, useTheme } from '../useTheme';
import { AppText } from './AppText';
import { ErrorText } from './ErrorText';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` for screen readers only, where the surrounding row already shows it. */
  isLabelHidden?: boolean;
  error?: string;
  /** Marks the field when its error is shown elsewhere. */
  isInvalid?: boolean;
  hint?: string;
  prefix?: string;
  trailing?: ReactNode;
  isCentered?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  isInvalid = false,
  hint,
  prefix,
  trailing,
  isCentered = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          (isInvalid || error !== undefined) && styles.invalidBox,
        ]}
      >
        {prefix !== undefined && (
          <AppText variant="input" color="textSecondary">
            {prefix}
          </AppText>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textSecondary}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            isCentered && styles.centeredInput,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error !== undefined && <ErrorText message={error} />}
      {error === undefined && hint !== undefined && (
        <AppText variant="secondary" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: sizes.border,
    borderColor: colors.inputBorder,
    borderRadius: radius.input,
    backgroundColor: colors.background,
  },
  // An inset shadow thickens the border without moving the text.
  focusedBox: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalidBox: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2 * sizes.border,
    padding: 0,
    color: colors.text,
  },
  multilineInput: {
    minHeight: 2 * sizes.input,
    maxHeight: 4 * sizes.input,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  centeredInput: { textAlign: 'center' },
}));
