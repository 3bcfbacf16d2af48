import { useEffect } from 'react'
import { readVmDetails } from '@/lib/api/libvirt'
import { readVms } from '@/lib/api/vms'
import type { Vm, VmDetails } from '@/types/vm'
import { useAnswering, useHasSsh } from './server'
import type { ServerQuery } from './serverQuery'
import { useServerQuery, type QueryView } from './useServerQuery'

const DETAILS_EVERY_MS = 60_000

/** From the API alone. Null while the VM service is off. */
export const vmsQuery: ServerQuery<Vm[] | null> = {
  key: ['vms'],
  read: (link) => readVms(link),
  poll: true,
  persist: true,
}

const vmDetailsQuery: ServerQuery<Record<string, VmDetails>> = {
  key: ['vmDetails'],
  read: (link) => readVmDetails(link),
  poll: DETAILS_EVERY_MS,
  persist: true,
  needsSsh: true,
}

/** By VM id. It is a query of its own, so that the list shows whether or not SSH works. */
export function useVmDetails(vms: Vm[] | null | undefined): QueryView<Record<string, VmDetails>> {
  const details = useServerQuery(vmDetailsQuery, { enabled: !!vms?.length })
  const { data, refetch } = details
  const hasSsh = useHasSsh()
  const hasNewVm = useAnswering() && hasSsh && !!data && !!vms?.some((vm) => !data[vm.id])
  useEffect(() => {
    if (hasNewVm) refetch()
  }, [hasNewVm, refetch])
  return details
}
