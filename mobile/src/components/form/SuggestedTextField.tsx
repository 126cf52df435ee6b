import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form'

import Chip from '@/components/Chip'
import TextField, { type TextFieldProps } from '@/components/form/TextField'
import Row from '@/components/Row'
import Stack from '@/components/Stack'

const MAX_SUGGESTION_COUNT = 3

interface SuggestedTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>
  name: FieldPathByValue<Values, string>
  /** Earlier values of this field, the most recent first. */
  suggestions: readonly string[]
}

/** A field for a name, with the user's earlier values as chips below it. */
const SuggestedTextField = <Values extends FieldValues>({
  control,
  name,
  suggestions,
  ...textFieldProps
}: SuggestedTextFieldProps<Values>) => {
  const { value, onChange, onBlur } = useController({ control, name }).field
  const text: string = value
  const query = suggestions.includes(text) ? '' : text.trim().toLowerCase()
  const matches = suggestions
    .filter((suggestion) => suggestion !== text && suggestion.toLowerCase().includes(query))
    .slice(0, MAX_SUGGESTION_COUNT)

  return (
    <Stack gap="xs">
      <TextField
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        autoCapitalize="words"
        autoCorrect={false}
        {...textFieldProps}
      />
      {matches.length > 0 && (
        <Row wrap gap="xs">
          {matches.map((suggestion) => (
            <Chip
              key={suggestion}
              icon="history"
              label={suggestion}
              onPress={() => onChange(suggestion)}
            />
          ))}
        </Row>
      )}
    </Stack>
  )
}

export default SuggestedTextField
