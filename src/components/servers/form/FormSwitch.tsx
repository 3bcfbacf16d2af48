import type { ComponentProps } from 'react'
import { useController, type FieldPathByValue } from 'react-hook-form'
import SwitchRow from '@/components/SwitchRow'
import type { TypedServer } from '@/lib/serverForm/formSchema'
import type { Form } from './formControl'

interface Props extends Partial<ComponentProps<typeof SwitchRow>> {
  form: Form
  name: FieldPathByValue<TypedServer, boolean>
  label: string
}

export default function FormSwitch({ form, name, ...rest }: Props) {
  const { value, onChange } = useController({ control: form.control, name }).field
  return <SwitchRow value={value} onChange={onChange} {...rest} />
}
