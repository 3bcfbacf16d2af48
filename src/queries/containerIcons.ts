import { hashKey, useQuery } from '@tanstack/react-query'
import { readIcons } from '@/lib/api/docker/icons'
import { pause } from '@/lib/deadline'
import { unwrap } from '@/lib/failure'
import { inTurn } from '@/lib/inTurn'
import { callServer } from '@/stores/connectionStore'
import type { Result } from '@/types/result'
import { cacheOf } from './cache'
import { useConnection, useServerId } from './server'

/** Rows that fly past within this time are never asked for. */
const GATHER_MS = 150
const ICONS_PER_COMMAND = 8
const KEEP_MS = 10 * 60_000
/** Stands for the icon of a row that had gone when its turn came. To cancel a query costs as much as to draw the row. */
const NOT_ASKED = ''

interface Wish {
  serverId: string
  name: string
  grant(icon: Result<string | null>): void
}

let wishes: Wish[] = []
const queue = inTurn()

const keyOf = (name: string) => ['containerIcon', name]

const isShown = ({ serverId, name }: Wish) =>
  !!cacheOf(serverId)
    .getQueryCache()
    .get(hashKey(keyOf(name)))
    ?.getObserversCount()

async function grantSome(): Promise<void> {
  if (wishes.length > 0) await pause(GATHER_MS)
  const open = wishes.filter(isShown)
  for (const wish of wishes) if (!open.includes(wish)) wish.grant({ ok: true, value: NOT_ASKED })
  const batch = open.filter((wish) => wish.serverId === open[0]?.serverId).slice(0, ICONS_PER_COMMAND)
  wishes = open.filter((wish) => !batch.includes(wish))
  if (!batch[0]) return
  const names = batch.map((wish) => wish.name)
  const icons = await callServer(batch[0].serverId, (link) => readIcons(link, names))
  batch.forEach((wish, at) => wish.grant(icons.ok ? { ok: true, value: icons.value[at] ?? null } : icons))
}

function fetchIcon(wish: Omit<Wish, 'grant'>): Promise<string | null> {
  return new Promise<Result<string | null>>((grant) => {
    wishes.push({ ...wish, grant })
    void queue(grantSome)
  }).then(unwrap)
}

/** A data URI from the server's own cache. An icon's address is never fetched: it is a third party's. */
export function useContainerIcon(name: string): string | undefined {
  const serverId = useServerId()
  const enabled = useConnection((state) => state.answering && state.ssh === 'ready')
  const { data } = useQuery<string | null>(
    {
      queryKey: keyOf(name),
      queryFn: () => fetchIcon({ serverId, name }),
      staleTime: ({ state: { data } }) => (data ? 'static' : data === NOT_ASKED ? 0 : KEEP_MS),
      gcTime: KEEP_MS,
      enabled,
    },
    cacheOf(serverId),
  )
  return data || undefined
}
