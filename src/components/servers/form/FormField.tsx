import type { ComponentProps } from 'react'
import { useController, type FieldPathByValue } from 'react-hook-form'
import Field from '@/components/Field'
import type { TypedServer } from '@/lib/serverForm/formSchema'
import type { Form } from './formControl'

interface Props extends ComponentProps<typeof Field> {
  form: Form
  name: FieldPathByValue<TypedServer, string>
  /** More has arrived than one key press brings. */
  onPasted?(text: string): void
}

export default function FormField({ form, name, onPasted, ...rest }: Props) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name })
  const change = (text: string) => {
    onChange(text)
    if (text.length > value.length + 1) onPasted?.(text)
  }
  return <Field ref={ref} value={value} onChangeText={change} error={error?.message} {...rest} />
}
