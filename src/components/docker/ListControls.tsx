import { memo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import IconButton from '@/components/IconButton'
import Row from '@/components/Row'
import SearchField from '@/components/SearchField'
import Segments from '@/components/Segments'
import UnderlinedTabs from '@/components/UnderlinedTabs'
import type { ContainerFilter, ListChoices } from '@/lib/containerList'

const SORTS = [
  { value: 'name', label: 'Name' },
  { value: 'cpu', label: 'CPU' },
  { value: 'memory', label: 'Memory' },
] as const

interface Props {
  choices: ListChoices
  anyPaused: boolean
  updateCount: number
  canSort: boolean
  onChange(choices: ListChoices): void
}

export default memo(function ListControls({ choices, anyPaused, updateCount, canSort, onChange }: Props) {
  const [sorting, setSorting] = useState(false)
  const toggleSorting = () => {
    setSorting(!sorting)
    onChange({ ...choices, sort: 'name' })
  }
  const filters: { value: ContainerFilter; label: string; idle?: boolean }[] = [
    { value: 'all', label: 'All' },
    { value: 'running', label: 'Running' },
    { value: 'paused', label: 'Paused', idle: !anyPaused },
    { value: 'stopped', label: 'Stopped' },
    { value: 'updates', label: `Updates (${updateCount})`, idle: updateCount === 0 },
  ]
  return (
    <View>
      <Row style={styles.line}>
        <View style={styles.search}>
          <SearchField
            label="Search containers"
            value={choices.search}
            onChangeText={(search) => onChange({ ...choices, search })}
          />
        </View>
        {canSort && <IconButton icon="sort" label="Sort" on={sorting} onPress={toggleSorting} />}
      </Row>
      {canSort && sorting && (
        <View style={styles.sorts}>
          <Segments
            label="Sort by"
            options={SORTS}
            value={choices.sort}
            onChange={(sort) => onChange({ ...choices, sort })}
          />
        </View>
      )}
      <UnderlinedTabs
        label="Show"
        options={filters.filter(({ value, idle }) => !idle || value === choices.filter)}
        value={choices.filter}
        onChange={(filter) => onChange({ ...choices, filter })}
      />
    </View>
  )
})

const styles = StyleSheet.create({
  line: { columnGap: 4 },
  search: { flex: 1 },
  sorts: { marginTop: 8 },
})
