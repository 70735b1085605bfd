import { runSql } from '@dev/api/databases';

import { clientOf, newDirector, PASSWORD } from './support/people';
import { builtServer } from './support/processes';
import { describeOnPostgres } from './support/servers';

describeOnPostgres('npm run serve', () => {
  const site = builtServer();
  const failure = words => ({
    exitCode: 1,
    stderr: expect.stringMatching(words),
  });

  test('names every setting that is missing or wrong', async () => {
    expect(
      await site.run([], { MEDIA_DIR: '', PORT: '99999', TRUST_PROXY: 'yes' }),
    ).toMatchObject(
      failure(
        /^Set DATABASE_URL .*\nSet MEDIA_DIR .*\nSet PORT .*\nSet TRUST_PROXY .*\n$/,
      ),
    );
  });

  test('migrates once when two start together, and stops cleanly', async () => {
    for (const server of await Promise.all([site.start(), site.start()])) {
      expect(await clientOf(server).call('GET /health')).toEqual({
        status: 'ok',
      });
      expect(await server.stop()).toBe(0);
    }
  });

  test('leaves alone a database from a newer release', async () => {
    await site.start();
    await runSql(
      site.databaseUrl,
      'insert into migrations select max(version) + 1 from migrations',
    );
    await expect(site.start()).rejects.toThrow(/newer release/);
  });

  test('logs requests without their secrets, and believes only a trusted proxy', async () => {
    const logWith = async settings => {
      const server = await site.start({ LOG_LEVEL: 'info', ...settings });
      const { token, refreshToken, send } = await newDirector(server);
      await send(
        'POST /auth/refresh',
        { refreshToken },
        { 'x-forwarded-for': '203.0.113.7' },
      );
      await server.stop();
      for (const secret of [token, refreshToken, PASSWORD]) {
        expect(server.output()).not.toContain(secret);
      }
      return server.output();
    };
    expect(await logWith({ TRUST_PROXY: '127.0.0.1' })).toContain(
      '203.0.113.7',
    );
    expect(await logWith({})).not.toContain('203.0.113.7');
  });

  test("issues a director's sign-in code for the operator", async () => {
    const director = await newDirector(await site.start());
    const issue = email =>
      site.run(['sign-in-code', email], {
        ...process.env,
        DATABASE_URL: site.databaseUrl,
      });
    expect(await issue('nobody@school.example')).toMatchObject(
      failure(/^No account/),
    );

    const [, code] = /: (\w+)\n/.exec(
      (await issue(director.email.toUpperCase())).stdout,
    );
    await director.call('POST /auth/code', {
      email: director.email,
      code,
      password: 'six-to-five',
    });
    expect(await director.status('GET /sync')).toBe(401);
  });
});
