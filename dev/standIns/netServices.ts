import type { NetServices } from '@/types/services'

export const netServices = {} as NetServices
