import type { UseFormReturn } from 'react-hook-form'
import type { ServerInput, TypedServer } from '@/lib/serverForm/formSchema'
import { readHostInput } from '@/lib/serverForm/hostInput'
import type { Place } from '@/types/serverTest'

export type Form = UseFormReturn<TypedServer, unknown, ServerInput>

/** A value that the form fills in counts as typed. */
export const AS_TYPED = { shouldDirty: true, shouldValidate: true }

/** Moves the port and the scheme out of the host, into their own fields. Text that cannot be read stays as it is. */
export function splitHost(form: Form, place: Place): void {
  const typed = form.getValues(place)
  const read = readHostInput(typed.host)
  if ('problem' in read || read.host === typed.host) return
  form.setValue(place, { ...typed, ...read, port: `${read.port ?? typed.port}` }, AS_TYPED)
}
