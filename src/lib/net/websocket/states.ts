export const READY_STATE = { CONNECTING: 0, OPEN: 1, CLOSING: 2, CLOSED: 3 }

export const CLOSE_CODE = { normal: 1000, protocolError: 1002, none: 1005, lost: 1006, badText: 1007, tooLarge: 1009 }
