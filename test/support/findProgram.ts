import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

// Servers such as sshd and nginx are often off an ordinary user's PATH.
const FOLDERS = [...(process.env.PATH ?? '').split(delimiter), '/usr/local/sbin', '/usr/sbin', '/sbin']

/** The full path of the first of these programs that is installed. */
export const findProgram = (...names: string[]) =>
  names.flatMap((name) => FOLDERS.map((folder) => join(folder, name))).find((path) => existsSync(path))
