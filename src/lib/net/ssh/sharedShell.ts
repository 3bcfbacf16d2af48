import { fail } from '@/lib/failure'
import type { OwnedShell, SshLogin } from '@/types/shell'

export function createSharedShell(login: SshLogin): OwnedShell {
  fail({ kind: 'unexpected' }, 'Not built yet.')
}
