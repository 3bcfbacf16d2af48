import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { IconName } from '@/icons'
import { RADIUS, SPACE, tint, type Tone } from '@/lib/theme'
import Button from './Button'
import Icon from './Icon'
import IconButton from './IconButton'
import Row from './Row'
import Text from './Text'
import { useGutters } from './usePagePadding'
import { useTheme } from './useTheme'

const ICON_OF: Record<Tone, IconName> = {
  red: 'error',
  amber: 'alert',
  green: 'checkCircle',
  blue: 'info',
  grey: 'info',
}

interface Props {
  tone: Tone
  title?: string
  message?: string
  icon?: IconName
  action?: { label: string; onPress(): void; busy?: boolean; disabled?: boolean }
  onDismiss?(): void
  /** From edge to edge, under a top bar. */
  strip?: boolean
  /** Under the words. */
  children?: ReactNode
}

export default function Banner({
  tone,
  title,
  message,
  icon = ICON_OF[tone],
  action,
  onDismiss,
  strip,
  children,
}: Props) {
  const theme = useTheme()
  const gutters = useGutters(0)
  const colors = { backgroundColor: tint(theme, tone), borderColor: theme.fill[tone] }
  return (
    <View role={tone === 'red' ? 'alert' : 'status'} style={[strip ? [styles.strip, gutters] : styles.banner, colors]}>
      <Row style={[styles.content, onDismiss && styles.dismissable]}>
        <Icon name={icon} color={tone} />
        <Row wrap style={styles.body}>
          <View style={styles.words}>
            {!!title && (
              <Text variant="strong" color={tone}>
                {title}
              </Text>
            )}
            {!!message && <Text>{message}</Text>}
            {children}
          </View>
          {action && <Button small tone={tone} {...action} style={styles.action} />}
        </Row>
        {onDismiss && <IconButton icon="close" label="Dismiss" color="supporting" onPress={onDismiss} />}
      </Row>
    </View>
  )
}

const styles = StyleSheet.create({
  banner: { borderWidth: 1, borderRadius: RADIUS.strip },
  strip: { borderBottomWidth: StyleSheet.hairlineWidth },
  content: { paddingHorizontal: SPACE.gutter },
  dismissable: { paddingRight: 0 },
  body: { flex: 1 },
  words: { flexGrow: 1, flexBasis: '60%', gap: 2, paddingVertical: 10 },
  action: { marginVertical: 2 },
})
