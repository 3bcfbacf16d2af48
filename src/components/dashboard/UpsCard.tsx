import { StyleSheet, View } from 'react-native'
import Banner from '@/components/Banner'
import Bar from '@/components/Bar'
import Chip from '@/components/Chip'
import QueryState from '@/components/QueryState'
import Row from '@/components/Row'
import SectionCard from '@/components/SectionCard'
import Text from '@/components/Text'
import { DASH, formatPercent, joinFacts } from '@/lib/format'
import type { Tone } from '@/lib/theme'
import { useUps } from '@/queries/dashboard'
import type { UpsStatus } from '@/types/dashboard'

const CHIPS: Record<UpsStatus['status'], { label: string; tone: Tone }> = {
  online: { label: 'Online', tone: 'green' },
  onBattery: { label: 'On battery', tone: 'amber' },
  lowBattery: { label: 'Low battery', tone: 'red' },
  noContact: { label: 'No contact', tone: 'amber' },
  unknown: { label: 'Unknown', tone: 'grey' },
}

interface FigureProps {
  label: string
  value: string
  /** Draws a bar under the figure. */
  percent?: number
  tone?: Tone
}

function Figure({ label, value, percent, tone }: FigureProps) {
  return (
    <View style={styles.figure}>
      <Row accessible wrap style={styles.words}>
        <Text color="supporting">{label}</Text>
        <Text variant="strong">{value}</Text>
      </Row>
      {percent !== undefined && <Bar label={label} percent={percent} tone={tone} />}
    </View>
  )
}

function Readings({ status, model, chargePct, runtimeMin, loadPct, loadW, replaceBattery }: UpsStatus) {
  if (status === 'noContact') return <Text color="supporting">The server cannot reach its UPS. Check the cable.</Text>
  return (
    <>
      {!!model && (
        <Text variant="hint" color="faint">
          {model}
        </Text>
      )}
      {replaceBattery && <Banner tone="amber" icon="batteryWarning" message="The UPS asks for a new battery." />}
      <Figure label="Charge" value={formatPercent(chargePct)} percent={chargePct} tone={CHIPS[status].tone} />
      <Figure label="Load" value={joinFacts(formatPercent(loadPct), !!loadW && `${loadW} W`)} percent={loadPct} />
      <Figure label="Runtime" value={runtimeMin === undefined ? DASH : `${Math.floor(runtimeMin)} min`} />
    </>
  )
}

/** Absent on a server with no UPS, and until it is known to have one. */
export default function UpsCard() {
  const view = useUps()
  if (!view.data && !view.failure) return null
  return (
    <SectionCard icon="batteryCharging" title="UPS" trailing={view.data && <Chip {...CHIPS[view.data.status]} />}>
      <QueryState compact view={view} what="the UPS">
        {(ups) => ups && <Readings {...ups} />}
      </QueryState>
    </SectionCard>
  )
}

const styles = StyleSheet.create({
  figure: { gap: 4, paddingVertical: 2 },
  words: { justifyContent: 'space-between' },
})
