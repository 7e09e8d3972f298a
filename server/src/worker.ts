import { serveWorkerTask } from './lib/concurrency/worker-task';

await serveWorkerTask({
  // Each task is loaded by a dynamic import, when it is asked for.
  participants: async () =>
    (await import('./utils/registration/read-participant-list')).readParticipantUpload,
  planAgendaImport: async () => (await import('./services/agenda-import/plan-import.task')).planAgendaImport,
});
