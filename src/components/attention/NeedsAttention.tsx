import { Fragment, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useNavigation } from '@react-navigation/native'
import Banner from '@/components/Banner'
import Button from '@/components/Button'
import Divider from '@/components/Divider'
import FactStrip from '@/components/FactStrip'
import SectionCard from '@/components/SectionCard'
import { useNow } from '@/components/useNow'
import type { PlaceToMend } from '@/lib/attention'
import { SPACE } from '@/lib/theme'
import { useAttention } from '@/queries/attention'
import { useAnswering, useConnection } from '@/queries/server'
import FindingRow from './FindingRow'

const SHORT_LIST = 4

function QuietLine({ gaps, loading }: { gaps: string[]; loading: boolean }) {
  const answering = useAnswering()
  const isDown = useConnection((state) => !!state.failure)
  if (isDown) return <FactStrip icon="help" label="Health unknown" value="until the server answers" />
  if (loading || !answering) return <FactStrip icon="activity" label="Checking the server…" />
  const unchecked = `not checked: ${gaps.join(', ')}`
  if (gaps.includes('disks')) return <FactStrip icon="help" label="Health unknown" value={unchecked} />
  if (gaps.length > 0) return <FactStrip icon="check" label="No problems found" value={unchecked} />
  return <FactStrip icon="checkCircle" color="green" label="All is well" value="nothing needs attention" />
}

/** Answers "is my server all right?" */
export default function NeedsAttention() {
  const navigation = useNavigation()
  const { findings, ...rest } = useAttention('dashboard', useNow())
  const [expanded, setExpanded] = useState(false)
  if (findings.length === 0) return <QuietLine {...rest} />

  const open = (place: PlaceToMend) => {
    if (place.at === 'storage') navigation.navigate('Tabs', { screen: 'Storage', params: { diskId: place.diskId } })
    else if (place.at === 'container')
      navigation.navigate('Tabs', { screen: 'Docker', params: { containerName: place.name } })
    else if (place.at === 'vms') navigation.navigate('Tabs', { screen: 'VMs' })
    else navigation.navigate(place.at === 'power' ? 'Power' : 'Notifications')
  }
  const failing = findings.filter((finding) => finding.isSmartFailure)
  const listed = findings.filter((finding) => !finding.isSmartFailure)
  // The button is as high as a row, so it never stands for just one.
  const shown = expanded || listed.length <= SHORT_LIST + 1 ? listed : listed.slice(0, SHORT_LIST)
  return (
    <>
      {failing.map(({ title, detail, place }) => (
        <Banner
          key={title}
          tone="red"
          title={title}
          message={detail}
          action={{ label: 'View disk', onPress: () => open(place) }}
        />
      ))}
      {listed.length > 0 && (
        <SectionCard icon="bell" title="Needs attention" count={listed.length}>
          <View style={styles.rows}>
            {shown.map((finding) => (
              <Fragment key={finding.title}>
                <Divider />
                <FindingRow finding={finding} onPress={() => open(finding.place)} />
              </Fragment>
            ))}
            {shown.length < listed.length && (
              <>
                <Divider />
                <Button
                  small
                  variant="bare"
                  label={`Show ${listed.length - shown.length} more`}
                  onPress={() => setExpanded(true)}
                />
              </>
            )}
          </View>
        </SectionCard>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  rows: { marginBottom: -SPACE.row },
})
