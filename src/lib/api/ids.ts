/** An id without the server's hash in front, which changes when the server is renamed. */
export const rawId = (id: string): string => id.replace(/^[0-9a-f]{64}:/, '')
