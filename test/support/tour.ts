import { logins, SAMPLE_PASSWORD } from '../../dev/sample/logins';
import { addSampleCompany } from '../../dev/sample/sampleCompany';
import { Api } from './api';
import type { TestServer } from './server';

/** Adds the sample company, and returns a link to every screen, by route name, each with records to fill it. */
export async function sampleTour(server: TestServer) {
  await addSampleCompany(server.services);
  const admin = new Api(
    server.url,
    await server.stranger.post('/auth/login', { email: logins.admin.email, password: SAMPLE_PASSWORD }),
  );
  const find = async (path: string, fits: (record) => unknown = () => true) => (await admin.list(path)).find(fits);

  const sent = await find('/quotes', ({ status, showFinancials }) => status === 'sent' && showFinancials);
  const request = await admin.get(`/requests/${sent.requestId}`);
  const project = await find('/projects', ({ stage }) => stage === 'installation');
  const panel = await find('/stock-items', ({ kind }) => kind === 'panel');
  return {
    Dashboard: 'dashboard',
    Customers: 'customers',
    Projects: 'projects',
    Requests: 'requests',
    More: 'more',
    Customer: `customers/${request.customerId}`,
    CustomerForm: `edit-customer/${request.customerId}`,
    LogForm: `edit-log-entry/${(await find('/contact-logs')).id}`,
    Request: `requests/${request.id}`,
    RequestForm: 'edit-request',
    Project: `projects/${project.id}`,
    ProjectForm: `edit-project/${project.id}`,
    Tasks: 'tasks',
    TaskForm: `edit-task/${(await find('/tasks', ({ checklist }) => checklist.length)).id}`,
    File: `files/${(await find('/files', ({ hasThumbnail, projectId }) => hasThumbnail && projectId)).id}`,
    Quotes: 'quotes',
    Quote: `quote/${(await find('/quotes', ({ status }) => status === 'draft')).id}`,
    SentQuote: `quote/${sent.id}`,
    QuotePreview: `preview-quote/${sent.id}`,
    Calculator: `calculator/${(await find('/calc-results')).id}`,
    RoofDesigner: `roof-designer/${(await find('/roof-designs')).id}`,
    Stock: 'stock',
    StockItem: `stock/${panel.id}`,
    Ledger: 'ledger',
    LedgerEntryForm: `edit-ledger-entry/${(await find('/ledger-entries')).id}`,
    Reports: 'reports',
    Notifications: 'notifications',
    Admin: 'admin',
    Team: 'team',
    CompanyForm: 'edit-company',
    Catalogue: 'catalogue',
    CatalogueItemForm: `edit-item/${panel.id}`,
    StatusNames: 'edit-names',
    Settings: 'settings',
    ChangePassword: 'change-password',
    DeleteAccount: 'delete-account',
    Sync: 'sync',
  };
}
