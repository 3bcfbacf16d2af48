import Chip from '@/components/Chip'
import { useNow } from '@/components/useNow'
import { counted } from '@/lib/format'
import { useAttention } from '@/queries/attention'

export default function AttentionCount() {
  const { findings } = useAttention('card', useNow())
  const [worst] = findings
  return worst && <Chip tone={worst.severity} label={counted(findings.length, 'needs attention', 'need attention')} />
}
