import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import { defineInstanceState } from '../context.js';

export const getMetrics = defineInstanceState(() => {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });
  return {
    registry,
    requestDuration: new Histogram({
      name: 'parejo_http_request_duration_seconds',
      help: 'Duration of HTTP requests',
      labelNames: ['method', 'route', 'status'],
      buckets: [0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10],
      registers,
    }),
    openSockets: new Gauge({ name: 'parejo_open_sockets', help: 'Open WebSockets', registers }),
    droppedSockets: new Counter({
      name: 'parejo_dropped_sockets_total',
      help: 'WebSockets that the server closed',
      labelNames: ['reason'],
      registers,
    }),
    jobFailures: new Counter({
      name: 'parejo_job_failures_total',
      help: 'Runs of periodic jobs that failed',
      labelNames: ['name'],
      registers,
    }),
  };
});
