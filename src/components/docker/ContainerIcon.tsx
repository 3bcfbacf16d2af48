import { useState } from 'react'
import { Image, StyleSheet } from 'react-native'
import Text from '@/components/Text'
import { useTheme } from '@/components/useTheme'
import { RADIUS, tint } from '@/lib/theme'
import { useContainerIcon } from '@/queries/containerIcons'
import { useConnection } from '@/queries/server'

const SIDE = 36

/** "home-assistant" is HA, and "plex" is Pl. */
function initialsOf(name: string): string {
  const [[first = '', second = ''] = [], [next] = []] = name.split(/[\s._-]+/).filter(Boolean)
  return first.toUpperCase() + (next?.toUpperCase() ?? second)
}

interface Props {
  name: string
}

function Initials({ name }: Props) {
  const backgroundColor = tint(useTheme(), 'grey')
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      variant="name"
      color="supporting"
      style={[styles.icon, styles.initials, { backgroundColor }]}
    >
      {initialsOf(name)}
    </Text>
  )
}

function Picture({ name }: Props) {
  const uri = useContainerIcon(name)
  const [broken, setBroken] = useState<string>()
  if (!uri || uri === broken) return <Initials name={name} />
  return (
    <Image
      aria-hidden
      source={{ uri }}
      resizeMode="contain"
      fadeDuration={0}
      onError={() => setBroken(uri)}
      style={styles.icon}
    />
  )
}

export default function ContainerIcon({ name }: Props) {
  const mayHaveOne = useConnection(({ ssh }) => ssh !== 'none')
  return mayHaveOne ? <Picture name={name} /> : <Initials name={name} />
}

const styles = StyleSheet.create({
  icon: { width: SIDE, height: SIDE, borderRadius: RADIUS.field, overflow: 'hidden' },
  initials: { lineHeight: SIDE, textAlign: 'center' },
})
