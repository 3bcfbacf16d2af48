import Button from '@/components/Button'
import QueryState from '@/components/QueryState'
import Row from '@/components/Row'
import NeedsSsh from '@/components/ssh/NeedsSsh'
import Text from '@/components/Text'
import { useNow } from '@/components/useNow'
import { formatAge } from '@/lib/format'
import { cpuTemperatureQuery, sensorScan } from '@/queries/sensors'
import { useAnswering, useFeatures } from '@/queries/server'
import { useOnRequest } from '@/queries/useOnRequest'
import { useServerQuery } from '@/queries/useServerQuery'
import SensorList from './SensorList'

/** What can be had without SSH: the CPU's temperature at any time, and the rest when the owner asks. */
export default function ApiSensors() {
  const has = useFeatures()
  const answering = useAnswering()
  const now = useNow()
  const cpu = useServerQuery(cpuTemperatureQuery, { enabled: !!has?.cpuTemperature })
  const { data: scan, reading, readNow } = useOnRequest(sensorScan)
  const isLive = (label: string) => cpu.data?.boardTemps.some((live) => live.label === label)
  return (
    <>
      {(has?.cpuTemperature || cpu.data) && (
        <QueryState compact view={cpu} what="the CPU temperature">
          {(sensors) => <SensorList sensors={sensors} empty="The server reports no CPU temperature." />}
        </QueryState>
      )}
      {scan && (
        <>
          <Text variant="label" color="supporting">
            Read {formatAge(scan.readAt, now)}
          </Text>
          <SensorList
            sensors={{ ...scan, boardTemps: scan.boardTemps.filter(({ label }) => !isLive(label)) }}
            empty="The server reported no board sensors."
          />
        </>
      )}
      <Text variant="hint" color="faint">
        Only SSH can read board temperatures and fans without waking the disks.
      </Text>
      <Row wrap>
        <NeedsSsh />
        {has?.sensors && (
          <Button small label="Read now (wakes disks)" busy={reading} disabled={!answering} onPress={readNow} />
        )}
      </Row>
    </>
  )
}
