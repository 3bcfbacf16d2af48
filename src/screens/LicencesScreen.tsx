import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { FlashList } from '@shopify/flash-list'
import Divider from '@/components/Divider'
import Icon from '@/components/Icon'
import Page from '@/components/Page'
import Sheet from '@/components/Sheet'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { usePagePadding } from '@/components/usePagePadding'
import { SPACE } from '@/lib/theme'
import type { Notice } from '@/types/notices'
import notices from '../../assets/notices.json'

const sortKey = (name: string) => name.replace('@', '').toLowerCase()

const WORKS = (notices satisfies Notice[])
  .flatMap(({ works, terms }) => works.map((work) => ({ ...work, terms })))
  .sort((a, b) => (sortKey(a.name) < sortKey(b.name) ? -1 : 1))

export default function LicencesScreen() {
  const padding = usePagePadding(SPACE.form)
  const [opened, setOpened] = useState<(typeof WORKS)[number]>()
  return (
    <Page title="Licences">
      <FlashList
        data={WORKS}
        keyExtractor={({ name }) => name}
        contentContainerStyle={padding}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Text color="supporting" style={styles.thanks}>
            Belfry is built on these open-source works.
          </Text>
        }
        renderItem={({ item }) => (
          <Touchable onPress={() => setOpened(item)} style={styles.row}>
            <Text variant="name" style={styles.name}>
              {item.name}
            </Text>
            <Text variant="hint" color="faint">
              {item.licence}
            </Text>
            <Icon name="chevronRight" color="faint" />
          </Touchable>
        )}
      />
      {opened && (
        <Sheet title={opened.name} onClose={() => setOpened(undefined)}>
          <Text selectable variant="mono" color="supporting">
            {opened.url}
          </Text>
          {!!opened.credit && <Text variant="strong">{opened.credit}</Text>}
          {opened.terms.split('\n\n').map((paragraph, index) => (
            <Text key={index}>{paragraph}</Text>
          ))}
        </Sheet>
      )}
    </Page>
  )
}

const styles = StyleSheet.create({
  thanks: { marginBottom: SPACE.row },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.row, paddingVertical: SPACE.card },
  name: { flex: 1 },
})
