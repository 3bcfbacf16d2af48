import { useEffect, useRef, useState } from 'react'
import { AccessibilityInfo, Keyboard } from 'react-native'
import { authority } from '@/lib/address'
import { attempt } from '@/lib/failure'
import { serverFormSchema, type ServerInput, type TypedServer } from '@/lib/serverForm/formSchema'
import { MAX_NAME_LENGTH } from '@/lib/serverSchema'
import { services } from '@/lib/services'
import { confirm } from '@/stores/confirmStore'
import type { Report, ServerDraft } from '@/stores/serverDraft'
import { closeServerForm } from '@/stores/serverFormStore'
import { toastFailure } from '@/stores/toastStore'
import { AS_TYPED, splitHost, type Form } from './formControl'

type Job = 'test' | 'save'

/** One Test or Save. It lapses, with its answers, once a field that it depends on no longer holds what it did. */
interface Run {
  about: string
}

const subjectOf = ({ home, away, apiKey, headers, ssh }: TypedServer) =>
  JSON.stringify([home, away, apiKey, headers, ssh])

/** A wrong key is never saved, and a question about a new address is answered first. */
function forbidsSaving(reports: Report[]): boolean {
  const isKeyRefused = reports.some(({ outcome }) => !outcome.ok && outcome.failure.kind === 'auth')
  const isKeyAccepted = reports.some(({ outcome }) => outcome.ok)
  return (isKeyRefused && !isKeyAccepted) || reports.some(({ isNew, findings }) => isNew && findings[0]?.offer)
}

const agreesToSave = ({ address, findings: [finding] }: Report) =>
  confirm({
    title: 'Save without a successful test?',
    message: `The API key could not be checked at ${authority(address)}.\n\n${finding?.title}. ${finding?.message}`,
    confirmLabel: 'Save anyway',
    cancelLabel: 'Keep editing',
  })

export function useTestAndSave(form: Form, draft: ServerDraft) {
  const [busy, setBusy] = useState<Job>()
  const [reports, setReports] = useState<Report[]>([])
  const current = useRef<Run>(undefined)

  useEffect(() => {
    const lapse = ({ values }: { values: TypedServer }) => {
      if (!current.current || current.current.about === subjectOf(values)) return
      current.current = undefined
      setBusy(undefined)
      setReports([])
    }
    const stop = form.subscribe({ formState: { values: true }, callback: lapse })
    return () => {
      current.current = undefined
      stop()
    }
  }, [form])

  /** Shows an answer, and fills in what the owner left for the server to tell. */
  function show(run: Run, report: Report): void {
    if (current.current !== run) return
    const others = (shown: Report[]) => shown.filter(({ place }) => place !== report.place)
    setReports((shown) => (report.place === 'home' ? [report, ...others(shown)] : [...others(shown), report]))
    AccessibilityInfo.announceForAccessibility(report.findings.map(({ title }) => title).join('. '))
    if (!report.outcome.ok) return
    const typed = form.getValues()
    const { name, ssh } = report.outcome.value
    if (name && !typed.name.trim()) form.setValue('name', name.slice(0, MAX_NAME_LENGTH), AS_TYPED)
    if (!ssh.port || typed.ssh.port.trim()) return
    run.about = subjectOf({ ...typed, ssh: { ...typed.ssh, port: `${ssh.port}` } })
    form.setValue('ssh.port', `${ssh.port}`, AS_TYPED)
  }

  async function test(run: Run, input: ServerInput): Promise<boolean> {
    const tests = draft.targets(input).map(async (target) => {
      const report = await draft.test(input, target)
      show(run, report)
      if (!report.outcome.ok || current.current !== run) return false
      const ssh = await draft.testSsh(input, target.address, report.outcome.value)
      if (ssh) show(run, { ...report, findings: [...report.findings, ssh] })
      return ssh?.level !== 'failed'
    })
    return (await Promise.all(tests)).includes(true)
  }

  async function save(run: Run, input: ServerInput): Promise<boolean> {
    const tested = await draft.testForSave(input)
    tested.forEach((report) => show(run, report))
    if (current.current !== run || forbidsSaving(tested)) return false
    const failed = tested.find(({ outcome }) => !outcome.ok)
    if (failed && !(await agreesToSave(failed))) return false
    // The name may have been edited, or filled in, meanwhile.
    if (!(await form.trigger(undefined, { shouldFocus: true })) || current.current !== run) return false
    return toastFailure(await draft.save(serverFormSchema.parse(form.getValues()))).ok
  }

  function start(job: Job): void {
    splitHost(form, 'home')
    splitHost(form, 'away')
    void form.handleSubmit(async (input) => {
      const run = (current.current = { about: subjectOf(form.getValues()) })
      Keyboard.dismiss()
      setBusy(job)
      setReports([])
      const ended = toastFailure(await attempt(() => ({ test, save })[job](run, input)))
      if (current.current !== run) return
      const succeeded = ended.ok && ended.value
      services().haptic(succeeded ? 'success' : 'failure')
      if (succeeded && job === 'save') closeServerForm()
      else setBusy(undefined)
    })()
  }

  return { busy, reports, start }
}
