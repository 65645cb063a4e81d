import { sale } from '../support/events.js';
import { testServer } from '../support/server.js';

const server = testServer();

test('among many viewers, each reply has every sale that was answered before its request, and only its own sites', async () => {
  const [site, other] = [await server.addSite(), await server.addSite()];
  const operator = await server.addUser([other]);
  let answered = 0;
  async function sellAndLook() {
    await site.send(sale());
    const atLeast = (answered += 1);
    const [all, own] = await Promise.all([server.admin.get('/dashboard'), operator.get('/dashboard')]);
    expect(all.totals.sales).toBeGreaterThanOrEqual(atLeast);
    expect(own.sites).toMatchObject([{ id: other.id, sales: 0 }]);
  }
  await Promise.all(Array.from({ length: 30 }, sellAndLook));
});
