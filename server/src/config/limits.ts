/** Protective limits, each far above real use. Request rates are settings. See docs/operations.md. */
export const LIMITS = {
  maxJsonBodyBytes: 128 * 1024,
  maxUploadsPerMinute: 120,
  maxConcurrentEstimates: 4,
  maxQueuedEstimates: 500,
  maxFrameBytes: 32 * 1024,
  maxFramesPerMinute: 1200,
  maxSocketsPerUser: 10,
  maxSocketBufferBytes: 256 * 1024,
} as const;
