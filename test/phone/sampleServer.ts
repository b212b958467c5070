import { startServer } from '../support/server';
import { sampleTour } from '../support/tour';

const server = await startServer();
process.once('disconnect', () => void server.close());
process.send!({ url: server.url, tour: await sampleTour(server) });
