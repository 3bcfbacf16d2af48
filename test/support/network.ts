import { NETWORK_SWITCH } from '../../dev/standIns/network'

/** Moves the phone to another network, such as "cellular" or "wifi 10.20.0.0/16". It stays there after a reload. */
export const joinNetwork = (page, id) =>
  page.evaluate(
    ([name, value]) => {
      sessionStorage.setItem(name, value)
      window.dispatchEvent(new Event(name))
    },
    [NETWORK_SWITCH, id],
  )
