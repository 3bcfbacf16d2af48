import { StyleSheet, View } from 'react-native'
import { useWatch } from 'react-hook-form'
import Banner from '@/components/Banner'
import Row from '@/components/Row'
import { defaultPort } from '@/lib/address'
import { SPACE, TYPE } from '@/lib/theme'
import type { Place } from '@/types/serverTest'
import { AS_TYPED, splitHost, type Form } from './formControl'
import FormField from './FormField'
import FormSwitch from './FormSwitch'

const WORDS = {
  home: { host: 'Host', port: 'Port', https: 'Use HTTPS', example: 'IP address, name or URL' },
  away: { host: 'Away host', port: 'Away port', https: 'Away HTTPS', example: 'VPN or proxy address' },
}

interface Props {
  form: Form
  place: Place
}

export default function AddressFields({ form, place }: Props) {
  const words = WORDS[place]
  const isHttps = useWatch({ control: form.control, name: `${place}.useHttps` })

  const switchScheme = (useHttps: boolean) => {
    splitHost(form, place)
    const hadUsualPort = form.getValues(`${place}.port`) === `${defaultPort(!useHttps)}`
    if (hadUsualPort) form.setValue(`${place}.port`, `${defaultPort(useHttps)}`, AS_TYPED)
    form.setValue(`${place}.useHttps`, useHttps, AS_TYPED)
  }

  return (
    <>
      <FormField
        form={form}
        name={`${place}.host`}
        label={words.host}
        placeholder={words.example}
        inputMode="url"
        onPasted={(text) => text.includes(':') && splitHost(form, place)}
        onBlur={() => splitHost(form, place)}
      />
      <Row style={styles.pair}>
        <FormField
          form={form}
          name={`${place}.port`}
          label={words.port}
          placeholder={`${defaultPort(isHttps)}`}
          inputMode="numeric"
          style={styles.port}
        />
        <View style={styles.scheme}>
          <FormSwitch form={form} name={`${place}.useHttps`} label={words.https} onChange={switchScheme} />
        </View>
      </Row>
      {!isHttps && (
        <Banner
          tone="amber"
          message="Plain HTTP is not encrypted: others on the network can read your API key. Use it only at home or through a VPN."
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start', columnGap: SPACE.form },
  port: { flex: 1, minWidth: 80 },
  scheme: { flexShrink: 1, marginTop: TYPE.label.lineHeight + 5 },
})
