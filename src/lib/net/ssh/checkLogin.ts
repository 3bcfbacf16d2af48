import { attempt } from '@/lib/failure'
import type { Result } from '@/types/result'
import type { SshLogin } from '@/types/shell'

/** Logs in and hangs up. */
export function checkLogin(login: SshLogin): Promise<Result<void>> {
  return attempt(async () => {
    const { SshConnection } = await import('./sshConnection')
    const connection = new SshConnection(login)
    await connection.connect()
    connection.close()
  })
}
