import { t } from '@lingui/core/macro';
import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { IconButton } from '../button';
import { Icon } from '../icon';
import { colors, fonts, radii, sizes, space } from '@/theme';
import { useTextStyle } from '../text';
import { Field, type FieldProps } from './field';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KEYBOARDS = {
  text: {},
  name: { autoCapitalize: 'words' },
  multiline: { multiline: true },
  code: VERBATIM,
  url: { ...VERBATIM, inputMode: 'url' },
  email: { ...VERBATIM, inputMode: 'email' },
  phone: { inputMode: 'tel' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldProps, TextInputProps {
  kind?: keyof typeof KEYBOARDS;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  isOnDark,
  kind = 'text',
  ...props
}: TextFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  const font = useTextStyle(fonts.input);
  const isPassword = kind === 'password' || kind === 'newPassword';
  return (
    <Field label={label} hint={hint} error={error} isOnDark={isOnDark}>
      <View>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={isOnDark ? colors.darkMuted : colors.muted}
          secureTextEntry={isPassword && !isRevealed}
          style={[
            styles.input,
            font,
            kind === 'multiline' && styles.multiline,
            isPassword && styles.besideEye,
            isOnDark && styles.onDark,
            !!error && { borderColor: isOnDark ? colors.darkDanger : colors.danger },
          ]}
          {...KEYBOARDS[kind]}
          {...props}
        />
        {isPassword && (
          <View style={[styles.overlay, styles.eye]}>
            <IconButton
              label={isRevealed ? t`Hide characters` : t`Show characters`}
              icon={isRevealed ? 'visibility-off' : 'visibility'}
              color={isOnDark ? colors.darkMuted : colors.muted}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
    </Field>
  );
}

export function SearchField({
  label,
  style,
  ...props
}: TextInputProps & { label: string }): ReactElement {
  const font = useTextStyle(fonts.input);
  return (
    <View>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        inputMode="search"
        style={[styles.input, font, styles.besideLens, style]}
        {...VERBATIM}
        {...props}
      />
      <View style={[styles.overlay, styles.lens]}>
        <Icon name="search" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 48,
    outlineColor: colors.accent,
    padding: space.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.card,
  },
  multiline: { minHeight: 92, maxHeight: 200, textAlignVertical: 'top' },
  onDark: {
    backgroundColor: colors.darkField,
    borderColor: colors.darkBorder,
    color: colors.onDark,
  },
  besideEye: { paddingRight: sizes.touch + space.xs },
  besideLens: { paddingLeft: 40 },
  overlay: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  eye: { right: 2 },
  lens: { left: space.md, pointerEvents: 'none' },
});
