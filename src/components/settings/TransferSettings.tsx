import { useState } from 'react'
import { StyleSheet } from 'react-native'
import Banner from '@/components/Banner'
import Button from '@/components/Button'
import Row from '@/components/Row'
import Sheet from '@/components/Sheet'
import type { ImportPlan } from '@/lib/importPlan'
import { toastFailure } from '@/stores/toastStore'
import { exportToFile, previewImport } from '@/stores/transfer'
import type { Result } from '@/types/result'
import ImportSheet from './ImportSheet'
import SettingsGroup from './SettingsGroup'

const NOTE =
  'One file with your servers and settings, and no keys or passwords. It also moves servers between iPhone and Android, which do not sync with each other.'

export default function TransferSettings() {
  const [busyWith, setBusyWith] = useState<'export' | 'import'>()
  const [preview, setPreview] = useState<Result<ImportPlan | undefined>>()
  const close = () => setPreview(undefined)
  const start = async (job: typeof busyWith) => {
    if (busyWith) return
    close()
    setBusyWith(job)
    if (job === 'export') toastFailure(await exportToFile())
    else setPreview(await previewImport())
    setBusyWith(undefined)
  }
  const buttonFor = (job: typeof busyWith) => ({
    busy: busyWith === job,
    onPress: () => start(job),
    style: styles.half,
  })
  return (
    <SettingsGroup title="Export and import" note={NOTE}>
      <Row>
        <Button variant="filled" icon="upload" label="Export" {...buttonFor('export')} />
        <Button variant="filled" icon="download" label="Import" {...buttonFor('import')} />
      </Row>
      {preview?.ok === false && (
        <Sheet title="Could not import" onClose={close}>
          <Banner tone="red" message={preview.failure.message} />
        </Sheet>
      )}
      {preview?.ok && preview.value && <ImportSheet plan={preview.value} onClose={close} />}
    </SettingsGroup>
  )
}

const styles = StyleSheet.create({
  half: { flex: 1 },
})
