import { create } from 'zustand'

interface ServerFormState {
  /** With no `serverId`, the form adds a server. */
  form?: { serverId?: string; section?: 'ssh' }
}

export const useServerFormStore = create<ServerFormState>(() => ({}))

/** A form that is already open stays, with what was typed in it. */
export const openServerForm = (serverId?: string, section?: 'ssh'): void =>
  useServerFormStore.setState(({ form }) => ({ form: form ?? { serverId, section } }))

export const closeServerForm = (): void => useServerFormStore.setState({ form: undefined })
