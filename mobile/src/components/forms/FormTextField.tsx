import {
  countFieldCharacters,
  getFieldRules,
  TEXT_FIELDS,
  type TextFieldName,
} from '@engawa/core/text/fields';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'ref' | 'value' | 'onChangeText' | 'onBlur' | 'error'
> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Selects the validation rules and the limit of the counter. */
  kind: TextFieldName;
}

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  kind,
  ...fieldProps
}: FormTextFieldProps<Values>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules: getFieldRules(t, kind) });

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      multiline={TEXT_FIELDS[kind].isMultiline}
      counter={{
        length: countFieldCharacters(kind, value),
        maxLength: TEXT_FIELDS[kind].maxLength,
      }}
      {...fieldProps}
    />
  );
}
