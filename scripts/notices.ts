// Writes the third-party notices. Given the folder of an export with source maps, it makes no new export.
import { writeFileSync } from 'node:fs'
import { exportBundles } from './release/contents'
import { noticeFiles } from './release/noticeFiles'

void noticeFiles(process.argv[2] ?? exportBundles()).then((files) => {
  for (const { path, text } of files) writeFileSync(path, text)
})
