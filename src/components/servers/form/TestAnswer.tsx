import { StyleSheet, View, type ViewProps } from 'react-native'
import Banner from '@/components/Banner'
import Button from '@/components/Button'
import Card from '@/components/Card'
import Text from '@/components/Text'
import { useSpoken } from '@/components/useSpoken'
import { authority } from '@/lib/address'
import { SPACE } from '@/lib/theme'
import type { Report } from '@/stores/serverDraft'
import type { Offer } from '@/types/serverTest'

const TONES = { ok: 'green', warning: 'amber', failed: 'red' } as const
const PLACES = { home: 'Home', away: 'Away' }

interface Props extends Pick<ViewProps, 'onLayout'> {
  reports: Report[]
  /** There are two addresses, so each answer says which it is about. */
  named: boolean
  onOffer(offer: Offer): void
}

export default function TestAnswer({ reports, named, onOffer, onLayout }: Props) {
  useSpoken(reports.flatMap(({ findings }) => findings.map(({ title }) => title)).join('. '))
  return (
    <View onLayout={onLayout} style={styles.list}>
      {reports.map(({ place, address, findings }) => (
        <View key={place} role="group" aria-label={`${PLACES[place]} result`} style={styles.list}>
          {named && (
            <Text variant="label" color="supporting">
              {PLACES[place]} · {authority(address)}
            </Text>
          )}
          {findings.map(({ level, title, message, fingerprint, offer }) => (
            <Banner key={title} tone={TONES[level]} title={title} message={message}>
              {!!fingerprint && (
                <Card inner style={styles.fingerprint}>
                  <Text selectable variant="mono">
                    {fingerprint}
                  </Text>
                </Card>
              )}
              {offer && (
                <Button tone={TONES[level]} label={offer.label} onPress={() => onOffer(offer)} style={styles.offer} />
              )}
            </Banner>
          ))}
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: SPACE.row },
  fingerprint: { marginTop: SPACE.inline, padding: SPACE.row },
  offer: { marginTop: SPACE.inline },
})
