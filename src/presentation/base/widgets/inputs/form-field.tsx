import { useState } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { MAX_DISPLAY_NAME_LENGTH, MIN_PASSWORD_LENGTH } from '@domain/account/user-profile';
import { useTranslator } from '@presentation/i18n/use-translator';

import { TextField, type TextFieldProps } from './text-field';
import { IconButton } from '../buttons/button';

interface FormBinding<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'label'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A text field that is bound to a form. `errorMessage` shows when the form's schema rejects the field. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  errorMessage,
  ...props
}: FormBinding<Values, Output> & { label: string; errorMessage: string }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.invalid && errorMessage}
    />
  );
}

export function EmailField<Values extends FieldValues, Output>(props: FormBinding<Values, Output>) {
  const { translate } = useTranslator();
  return (
    <FormField
      {...props}
      label={translate('account.email')}
      errorMessage={translate('account.emailError')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: FormBinding<Values, Output> & { label: string; isNew: boolean }) {
  const { translate } = useTranslator();
  const [isVisible, setIsVisible] = useState(false);
  const rule = translate('account.passwordRule', { minimum: MIN_PASSWORD_LENGTH });
  return (
    <FormField
      {...props}
      hint={isNew ? rule : undefined}
      errorMessage={isNew ? rule : translate('account.passwordMissing')}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          icon={isVisible ? 'hide' : 'show'}
          label={translate(isVisible ? 'account.hidePassword' : 'account.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}

export function DisplayNameField<Values extends FieldValues, Output>(props: FormBinding<Values, Output>) {
  const { translate } = useTranslator();
  return (
    <FormField
      {...props}
      label={translate('account.displayName')}
      hint={translate('account.displayNameHint')}
      errorMessage={translate('account.lengthError', { maximum: MAX_DISPLAY_NAME_LENGTH })}
      autoComplete="given-name"
      autoCapitalize="words"
    />
  );
}
