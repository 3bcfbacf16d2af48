import { use, useEffect, useRef } from 'react'
import type { Text as NativeText, TextProps } from 'react-native'
import Text from '@/components/Text'
import { services } from '@/lib/services'
import { InFront } from './SheetPanel'

/** A screen reader starts here when the sheet has risen, and again when one that lay over it has gone. */
export default function SheetTitle(props: TextProps) {
  const title = useRef<NativeText>(null)
  const inFront = use(InFront)
  useEffect(() => {
    if (inFront && title.current) services().moveReaderTo(title.current)
  }, [inFront])
  return <Text ref={title} accessible role="heading" variant="sheetTitle" {...props} />
}
