import type { NetServices } from '@/types/services'
import { network } from './net/network'
import { sockets } from './net/sockets'
import { web } from './net/web'

export const netServices: NetServices = { sockets, web, network }
