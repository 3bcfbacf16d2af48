import { parse, serialize, type SimpleCommandNode, type StatementNode, type TransformPlugin } from 'just-bash'
import { sh } from '@/lib/shell'

/** Takes a script, and the file for its output. */
export const BACKGROUND_PROGRAM = 'in-background'

function detach(statement: StatementNode): void {
  const redirections = statement.pipelines.at(-1)?.commands.at(-1)?.redirections.splice(0) ?? []
  const output = redirections.find(({ fd, operator }) => (fd ?? 1) === 1 && ['>', '>>', '&>'].includes(operator))
  const script = serialize({ type: 'Script', statements: [{ ...statement, background: false }] })
  const [call] = parse(sh`${BACKGROUND_PROGRAM} ${script}`.shellText).statements
  const program = call?.pipelines[0]?.commands[0] as SimpleCommandNode
  if (output?.target.type === 'Word') program.args.push(output.target)
  Object.assign(statement, call)
}

function visit(node: unknown): void {
  if (typeof node !== 'object' || node === null) return
  if ('background' in node && node.background) detach(node as StatementNode)
  else Object.values(node).forEach(visit)
}

/** just-bash waits for `job &` as for any other statement. This hands it to a program that does not. */
export const backgroundJobs: TransformPlugin = {
  name: 'background-jobs',
  transform: ({ ast }) => {
    visit(ast)
    return { ast }
  },
}
