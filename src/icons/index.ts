import activity from './lucide-activity.svg'
import alert from './lucide-triangle-alert.svg'
import archive from './lucide-archive.svg'
import arrowDown from './lucide-arrow-down.svg'
import arrowLeft from './lucide-arrow-left.svg'
import arrowRight from './lucide-arrow-right.svg'
import arrowUp from './lucide-arrow-up.svg'
import batteryCharging from './lucide-battery-charging.svg'
import batteryWarning from './lucide-battery-warning.svg'
import bell from './lucide-bell.svg'
import check from './lucide-check.svg'
import checkCircle from './lucide-circle-check.svg'
import chevronDown from './lucide-chevron-down.svg'
import chevronRight from './lucide-chevron-right.svg'
import chevronUp from './lucide-chevron-up.svg'
import clock from './lucide-clock.svg'
import close from './lucide-x.svg'
import cloud from './lucide-cloud.svg'
import cloudOff from './lucide-cloud-off.svg'
import container from './lucide-container.svg'
import copy from './lucide-copy.svg'
import cpu from './lucide-cpu.svg'
import dashboard from './lucide-gauge.svg'
import database from './lucide-database.svg'
import disk from './lucide-hard-drive.svg'
import download from './lucide-download.svg'
import edit from './lucide-pencil.svg'
import error from './lucide-circle-alert.svg'
import external from './lucide-external-link.svg'
import eye from './lucide-eye.svg'
import eyeOff from './lucide-eye-off.svg'
import fan from './lucide-fan.svg'
import folder from './lucide-folder.svg'
import globe from './lucide-globe.svg'
import grip from './lucide-grip-vertical.svg'
import help from './lucide-circle-question-mark.svg'
import history from './lucide-history.svg'
import info from './lucide-info.svg'
import key from './lucide-key-round.svg'
import keyboard from './lucide-keyboard.svg'
import keyboardOff from './lucide-keyboard-off.svg'
import layers from './lucide-layers.svg'
import linux from './belfry-penguin.svg'
import lock from './lucide-lock.svg'
import logs from './lucide-scroll-text.svg'
import macos from './lucide-apple.svg'
import memory from './lucide-memory-stick.svg'
import merge from './lucide-merge.svg'
import minus from './lucide-minus.svg'
import monitor from './lucide-monitor.svg'
import monitorOff from './lucide-monitor-off.svg'
import moon from './lucide-moon.svg'
import more from './lucide-ellipsis.svg'
import mover from './lucide-arrow-right-left.svg'
import network from './lucide-network.svg'
import offline from './lucide-wifi-off.svg'
import parity from './lucide-shield-check.svg'
import pause from './lucide-pause.svg'
import play from './lucide-play.svg'
import plus from './lucide-plus.svg'
import power from './lucide-power.svg'
import refresh from './lucide-rotate-cw.svg'
import search from './lucide-search.svg'
import server from './lucide-server.svg'
import settings from './lucide-settings.svg'
import shieldAlert from './lucide-shield-alert.svg'
import sort from './lucide-arrow-up-down.svg'
import star from './lucide-star.svg'
import stop from './lucide-square.svg'
import terminal from './lucide-square-terminal.svg'
import textLarger from './lucide-a-arrow-up.svg'
import textSmaller from './lucide-a-arrow-down.svg'
import thermometer from './lucide-thermometer.svg'
import toBottom from './lucide-arrow-down-to-line.svg'
import trash from './lucide-trash-2.svg'
import typeText from './lucide-clipboard-type.svg'
import unarchive from './lucide-archive-restore.svg'
import unplug from './lucide-unplug.svg'
import update from './lucide-circle-arrow-up.svg'
import upload from './lucide-upload.svg'
import windows from './lucide-grid-2x2.svg'
import zap from './lucide-zap.svg'

export const ICONS = {
  activity,
  alert,
  archive,
  arrowDown,
  arrowLeft,
  arrowRight,
  arrowUp,
  batteryCharging,
  batteryWarning,
  bell,
  check,
  checkCircle,
  chevronDown,
  chevronRight,
  chevronUp,
  clock,
  close,
  cloud,
  cloudOff,
  container,
  copy,
  cpu,
  dashboard,
  database,
  disk,
  download,
  edit,
  error,
  external,
  eye,
  eyeOff,
  fan,
  folder,
  globe,
  grip,
  help,
  history,
  info,
  key,
  keyboard,
  keyboardOff,
  layers,
  linux,
  lock,
  logs,
  macos,
  memory,
  merge,
  minus,
  monitor,
  monitorOff,
  moon,
  more,
  mover,
  network,
  offline,
  parity,
  pause,
  play,
  plus,
  power,
  refresh,
  search,
  server,
  settings,
  shieldAlert,
  sort,
  star,
  stop,
  terminal,
  textLarger,
  textSmaller,
  thermometer,
  toBottom,
  trash,
  typeText,
  unarchive,
  unplug,
  update,
  upload,
  windows,
  zap,
}

export type IconName = keyof typeof ICONS
