import { randomUUID } from 'node:crypto';

/** Sets up scenarios through the HTTP API, as one user or anonymously. */
export class ApiClient {
  constructor(url, token) {
    this.url = url;
    this.token = token;
  }

  async send(method, path, body) {
    const isForm = body instanceof FormData;
    const response = await fetch(`${this.url}${path}`, {
      method,
      headers: {
        Authorization: `Bearer ${this.token}`,
        ...(!isForm && { 'Content-Type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text && JSON.parse(text);
  }

  get = (path) => this.send('GET', path);
  post = (path, body) => this.send('POST', path, body);
  put = (path, body) => this.send('PUT', path, body);

  getMail = (email) => this.get(`/dev/mail/latest?email=${encodeURIComponent(email)}`);
  getPushes = (user) => this.get(`/dev/push?userId=${user.id}`);
  setClock = (now) => this.post('/dev/clock', { now });
  runJobs = () => this.post('/dev/jobs/run');

  async signIn(email) {
    await this.post('/auth/request-code', { email });
    const { code } = await this.getMail(email);
    const { token } = await this.post('/auth/verify', { email, code, language: 'en' });
    const user = new ApiClient(this.url, token);
    return Object.assign(user, { email, id: (await user.get('/me')).id });
  }

  async createUser(name, roleDefault = 'resident') {
    const user = await this.signIn(`${randomUUID()}@varanda.example`);
    await user.send('PATCH', '/me', { name, roleDefault });
    return user;
  }

  /** Creates a condo with units, B-101 and B-102 in equal shares. */
  async createBuilding(details = {}) {
    const manager = await this.createUser('Marcos Ribeiro', 'manager');
    const units = ['A', 'B'].flatMap((block) =>
      ['101', '102'].map((number) => ({ block, number })),
    );
    const body = { name: 'Edifício Acácias', city: 'São Paulo', state: 'SP', units, ...details };
    const { id, inviteCode } = await manager.post('/condos', body);
    const { items } = await manager.get(`/condos/${id}/units`);
    const unitIds = Object.fromEntries(items.map((unit) => [unit.label, unit.id]));

    /** Adds an owner of `unitLabel`, or a concierge if there is none. */
    const addMember = async (name, unitLabel) => {
      const user = await this.createUser(name);
      const home = unitLabel && { unitId: unitIds[unitLabel], occupancy: 'owner' };
      user.membershipId = (await user.post('/memberships', { inviteCode, ...home })).id;
      await manager.post(`/memberships/${user.membershipId}/approve`);
      return user;
    };
    return { id, path: `/condos/${id}`, inviteCode, manager, unitIds, addMember };
  }
}
