import type { Program } from '../../resource'

/** Unraid's emcmd, for the forms that `obey` knows. What `obey` throws is the server's refusal. */
export function emcmdFor(obey: (form: URLSearchParams) => boolean): Record<string, Program> {
  const emcmd: Program = ({ args }) => {
    try {
      return obey(new URLSearchParams(args[0])) ? '' : undefined
    } catch (error) {
      return { stdout: `${(error as Error).message}\n`, exitCode: 1 }
    }
  }
  return { '/usr/local/sbin/emcmd': emcmd }
}
