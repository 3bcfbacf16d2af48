import { findContainer } from '../../dev/server/resources/docker/model'
import { notify } from '../../dev/server/resources/notifications'
import { pastRun } from '../../dev/server/resources/storage/parity'
import { slotNamed } from '../../dev/server/resources/storage/slots'

/** Gives every screen something amber and something red to show. */
export function makeAiling(server) {
  Object.assign(slotNamed(server, 'disk1'), { smartFailed: true, badSectors: 1208, readErrors: 37, tempC: 57 })
  slotNamed(server, 'disk3').tempC = 53
  slotNamed(server, 'disk3').fs.usedPct = 94
  server.state.storage.parity.last = pastRun(2, { errors: 3 })
  server.state.vms.guests[2].state = 'CRASHED'
  server.state.ups.report.status = 'ONBATT'
  findContainer(server, 'homeassistant').health = 'unhealthy'
  notify(server, {
    importance: 'ALERT',
    title: 'Fan control',
    subject: 'Fan 2 has stopped',
    description: 'It reads 0 rpm.',
  })
}

/** With nowhere to break a line. */
export function lengthenNames({ state }) {
  for (const named of [...state.docker.containers, ...state.vms.guests, ...state.shares.list]) {
    named.name += '_kept_from_the_old_server_do_not_remove'
  }
}
