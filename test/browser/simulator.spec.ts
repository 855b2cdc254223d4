import { expect, test } from '../support/browserTest';

test('the phone state survives a reload', async ({ phone }) => {
  await phone.start();
  await phone.set({ signal: false });

  await phone.reload();

  expect(await phone.getState()).toMatchObject({ signal: false });
});
