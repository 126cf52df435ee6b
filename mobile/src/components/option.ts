import type { IconName } from '@/components/Icon'

export interface Option<Value> {
  value: Value
  label: string
  description?: string
  icon?: IconName
}

/** The props of a control that selects one of several options. */
export interface SelectionProps<Value> {
  /** Names the control, at least for screen readers. */
  label: string
  options: readonly Option<Value>[]
  value: Value | undefined
  onChange: (value: Value) => void
}
