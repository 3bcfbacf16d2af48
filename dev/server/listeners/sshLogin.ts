import { utils, type AuthContext, type PublicKeyAuthContext } from 'ssh2'
import type { Unraid } from '../unraid'

export interface LoginAttempt {
  user: string
  method: string
  accepted: boolean
}

function isAuthorized(line: string, { key, blob, signature, hashAlgo }: PublicKeyAuthContext): boolean {
  const known = utils.parseKey(line)
  if (known instanceof Error || !known.getPublicSSH().equals(key.data)) return false
  // With no signature, the client only asks whether this key would do.
  return !signature || (!!blob && known.verify(blob, signature, hashAlgo) === true)
}

export function checkLogin({ state: { ssh } }: Unraid, context: AuthContext, attempts: LoginAttempt[]): void {
  const isOffered = ssh.methods.some((method) => method === context.method)
  const decide = (isRight: boolean) => {
    const accepted = isRight && isOffered && context.username === ssh.user
    attempts.push({ user: context.username, method: context.method, accepted })
    if (accepted) context.accept()
    else context.reject(ssh.methods)
  }

  if (context.method === 'password') decide(context.password === ssh.password)
  else if (context.method === 'publickey') decide(ssh.authorizedKeys.some((line) => isAuthorized(line, context)))
  else if (context.method === 'keyboard-interactive' && isOffered) {
    context.prompt([{ prompt: 'Password: ', echo: false }], (answers) => decide(answers[0] === ssh.password))
  } else context.reject(ssh.methods)
}
