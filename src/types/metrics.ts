/** What one push or poll tells. A figure that the server did not give is missing, never zero. */
export interface MetricSample {
  cpuPct?: number
  ramUsedB?: number
  ramTotalB?: number
  rxBps?: number
  txBps?: number
}
