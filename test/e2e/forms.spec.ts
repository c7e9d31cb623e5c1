import { expect, test } from './fixtures';

/** Holds a callable's next request back. Gives a function that lets it through. */
async function holdCall(app, name) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  await app.route(`**/${name}`, route => released.then(() => route.continue()));
  return release;
}

async function leavingMidSave(branch, phone, badge) {
  await branch.enroll({ badge: '0001' });
  const app = await phone(branch.manager);
  const answer = await holdCall(app, 'enrollStudent');
  await app.press('Enroll a student');
  await app.enter({ Name: 'Sua Yoon', 'Badge number': badge });
  await app.press('Enroll');
  await app.press('Back');
  await app.shows('Leave while it is saving?');
  return { app, answer };
}

test('a save that fails after its screen was left says so', async ({
  branch,
  phone,
}) => {
  const { app, answer } = await leavingMidSave(branch, phone, '0001');
  await app.confirm('Leave');
  await app.shows('Minjun Kim');
  answer();
  await app.shows('Not saved. Badge 0001 belongs to another student.');
});

test('a save that ends while leaving is in question takes the question away', async ({
  branch,
  phone,
}) => {
  const { app, answer } = await leavingMidSave(branch, phone, '0002');
  answer();
  await app.shows('Sua Yoon is enrolled, with badge 0002.');
  await app.lacks('Leave while it is saving?');
});

test('a sheet asks before it is closed mid-save, and keeps the typing when the save fails', async ({
  branch,
  phone,
}) => {
  const app = await phone(branch.manager);
  const answer = await holdCall(app, 'addTerminal');
  await app.press(/^More/);
  await app.press('Door terminals');
  await app.press('Add a terminal');
  await app.enter({ Name: 'Front door' });
  await app.press('Create its key');
  await app.press('Close');
  await app.shows('Leave while it is saving?');
  answer();
  await app.shows('This name is in use. Choose another.');
  await expect(app.labelled('Name')).toHaveValue('Front door');
});
