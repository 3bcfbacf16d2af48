import { useEffect, useState } from 'react'
import { ServerDraft } from '@/stores/serverDraft'
import { closeServerForm } from '@/stores/serverFormStore'
import { findServer, useServersStore } from '@/stores/serversStore'
import { toastFailure } from '@/stores/toastStore'
import ServerForm from './ServerForm'

interface Props {
  serverId?: string
  section?: 'ssh'
}

/** Shows the form once the server's secrets are read, and closes it when the server is deleted, here or by sync. */
export default function DraftLoader({ serverId, section }: Props) {
  const [draft, setDraft] = useState<ServerDraft>()
  const isDeleted = useServersStore((state) => !!serverId && !findServer(serverId, state))

  useEffect(() => {
    if (isDeleted) return closeServerForm()
    void ServerDraft.open(serverId)
      .then(toastFailure)
      .then((opened) => (opened.ok ? setDraft(opened.value) : closeServerForm()))
  }, [serverId, isDeleted])

  return draft ? <ServerForm draft={draft} startAtSsh={section === 'ssh'} /> : null
}
