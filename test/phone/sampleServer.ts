import { logins, SAMPLE_PASSWORD } from '../../dev/sample/logins';
import { startServer } from '../support/server';
import { sampleTour } from '../support/tour';

const server = await startServer();
process.once('disconnect', () => void server.close());
const tour = await sampleTour(server);
const { token } = await server.stranger.post('/auth/login', { email: logins.sales.email, password: SAMPLE_PASSWORD });
process.send!({ url: server.url, tour, salesToken: token });
