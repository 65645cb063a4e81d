import { useController } from 'react-hook-form';
import { Column } from '../common/Layout';
import { Pills } from '../common/Pills';
import { SpokenText } from '../common/SpokenText';
import { Text } from '../common/Text';
import { InputBox } from './InputBox';

/** A control with its label above it and its error, or else its hint, below. */
export function Field({ label, hint, error, children }) {
  return (
    <Column gap="tight">
      <Text type="label" tone="muted">
        {label}
      </Text>
      {children}
      {error ? (
        <SpokenText type="label" tone="red" about={label}>
          {error}
        </SpokenText>
      ) : (
        hint && (
          <Text type="caption" tone="muted">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

const exact = { autoCapitalize: 'none', autoCorrect: false };
const KEYBOARDS = {
  email: { ...exact, inputMode: 'email', autoComplete: 'email' },
  password: { ...exact, secureTextEntry: true, autoComplete: 'current-password' },
  newPassword: { ...exact, secureTextEntry: true, autoComplete: 'new-password' },
};

/** The typed field `name` of a `useServerForm`. On the `last` one, the return key sends the form. */
export function TextField({ form, name, label, hint, kind, last = false, ...props }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <InputBox
        ref={ref}
        label={label}
        value={String(value ?? '')}
        onChangeText={onChange}
        onBlur={onBlur}
        invalid={fieldState.invalid}
        onSubmitEditing={last ? form.submit : undefined}
        {...KEYBOARDS[kind]}
        {...props}
      />
    </Field>
  );
}

export function NewPasswordField({ form }) {
  return (
    <TextField form={form} name="password" label="New password" hint="At least 8 characters." kind="newPassword" last />
  );
}

export function PillsField({ form, name, label, options }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <Pills label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
