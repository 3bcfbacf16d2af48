import IconButton from './IconButton'
import InputBox, { type InputBoxProps } from './InputBox'

interface Props extends InputBoxProps {
  label: string
  value: string
  onChangeText(text: string): void
}

export default function SearchField({ label, ...input }: Props) {
  const clear = <IconButton icon="close" label="Clear" color="faint" onPress={() => input.onChangeText('')} />
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="search"
      enterKeyHint="search"
      trailing={!!input.value && clear}
      {...input}
    />
  )
}
