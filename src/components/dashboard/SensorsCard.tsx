import QueryState from '@/components/QueryState'
import SectionCard from '@/components/SectionCard'
import { boardSensorsQuery } from '@/queries/sensors'
import { useAnswering, useHasSsh } from '@/queries/server'
import { useServerQuery } from '@/queries/useServerQuery'
import ApiSensors from './ApiSensors'
import SensorList from './SensorList'

const NO_DRIVER = "The server reports no sensors. Unraid's System Temperature plugin can load the board's driver."

export default function SensorsCard() {
  const hasSsh = useHasSsh()
  // Logging in over SSH is heavy work, so it waits until the first figures have come.
  const board = useServerQuery(boardSensorsQuery, { enabled: useAnswering() })
  return (
    <SectionCard icon="thermometer" title="Temperatures and fans">
      {hasSsh && (
        <QueryState compact view={board} what="the board's sensors">
          {(sensors) => !board.failure && <SensorList sensors={sensors} empty={NO_DRIVER} />}
        </QueryState>
      )}
      {(!hasSsh || board.failure) && <ApiSensors />}
    </SectionCard>
  )
}
