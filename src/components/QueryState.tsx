import type { ReactNode } from 'react'
import { useConnection } from '@/queries/server'
import type { QueryView } from '@/queries/useServerQuery'
import Banner from './Banner'
import EmptyState from './EmptyState'
import ErrorState from './ErrorState'
import LoadingState from './LoadingState'
import Text from './Text'

interface Props<T> {
  view: QueryView<T>
  /** What is being read, as it goes in a sentence: "containers", "the parity history". */
  what: string
  /** Inside a card or a sheet, and not a whole page. */
  compact?: boolean
  children?(data: T): ReactNode
}

/** A query's data, under its failure if the last refresh failed, or else why there is none. */
export default function QueryState<T>({
  view: { data, failure, loading, refetch },
  what,
  compact,
  children,
}: Props<T>) {
  const isDown = useConnection((state) => !!state.failure)
  const title = `Could not load ${what}`
  if (data !== undefined || (failure && compact)) {
    return (
      <>
        {failure && (
          <Banner tone="red" title={title} message={failure.message} action={{ label: 'Retry', onPress: refetch }} />
        )}
        {data !== undefined && children?.(data)}
      </>
    )
  }
  if (failure) return <ErrorState title={title} message={failure.message} onRetry={refetch} />
  if (loading) return <LoadingState label={`Loading ${what}…`} compact={compact} />
  if (!isDown) return null
  const hint = `Belfry will load ${what} when the server answers.`
  return compact ? <Text color="faint">{hint}</Text> : <EmptyState icon="offline" title="Not loaded yet" hint={hint} />
}
