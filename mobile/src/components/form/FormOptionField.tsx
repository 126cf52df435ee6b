import {
  type Control,
  type FieldPath,
  type FieldValues,
  type PathValue,
  useController,
} from 'react-hook-form'

import ChipGroup from '@/components/ChipGroup'
import Field from '@/components/form/Field'
import type { Option } from '@/components/option'
import SegmentedControl from '@/components/SegmentedControl'

interface FormOptionFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> {
  control: Control<Values>
  name: Name
  label: string
  options: readonly Option<PathValue<Values, Name>>[]
  variant: 'chips' | 'segments'
}

/** Selects one of a few options, all of which are visible. */
const FormOptionField = <Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  label,
  options,
  variant,
}: FormOptionFieldProps<Values, Name>) => {
  const { value, onChange } = useController({ control, name }).field
  const Selector = variant === 'chips' ? ChipGroup : SegmentedControl

  return (
    <Field label={label}>
      <Selector label={label} options={options} value={value} onChange={onChange} />
    </Field>
  )
}

export default FormOptionField
