import { useState } from 'react'
import { CommonActions, useNavigation } from '@react-navigation/native'
import Button from '@/components/Button'
import { confirm } from '@/stores/confirmStore'
import { deleteLocalData } from '@/stores/deleteLocalData'
import { showToast, toastFailure } from '@/stores/toastStore'

export default function DeleteAllButton() {
  const navigation = useNavigation()
  const [busy, setBusy] = useState(false)
  const askToDelete = async () => {
    const agreed = await confirm({
      title: 'Delete all local data?',
      message:
        'Every server, API key, password, trusted certificate and setting is removed from this device. The cloud copy, your other devices and the servers themselves are not touched.',
      confirmLabel: 'Delete',
      destructive: true,
    })
    if (!agreed) return
    setBusy(true)
    const result = toastFailure(await deleteLocalData())
    setBusy(false)
    if (!result.ok) return
    navigation.dispatch(CommonActions.reset({ index: 0, routes: [{ name: 'Servers' }] }))
    showToast('All local data deleted')
  }
  return (
    <Button variant="bare" tone="red" icon="trash" label="Delete all local data" busy={busy} onPress={askToDelete} />
  )
}
