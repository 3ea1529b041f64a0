import { expect, test } from './support/fixtures.js';
import { accessProblems, enlargeText } from './support/inspect.js';
import { emptyTour, fullTour } from './support/tours.js';

// SCREENSHOTS=folder saves a picture of every screen, in every size and theme.
const { SCREENSHOTS } = process.env;

const PHONES = [
  { width: 360, height: 640, isDark: true, isCrowded: true },
  { width: 430, height: 932, isDark: false },
  ...(SCREENSHOTS
    ? [
        { width: 360, height: 640, isDark: false },
        { width: 430, height: 932, isDark: true, isCrowded: true },
      ]
    : []),
];

const inspector = (phone, prefix, isCrowded) => async (name) => {
  await expect(
    phone.page.getByRole('progressbar', { name: /^(Loading|Scanning|Typing)$/ }),
  ).toHaveCount(0);
  await phone.page.waitForTimeout(400);
  if (isCrowded) await enlargeText(phone.page, 1.3);
  if (SCREENSHOTS) await phone.page.screenshot({ path: `${SCREENSHOTS}/${prefix}/${name}.png` });
  expect.soft(await accessProblems(phone.page), name).toEqual([]);
};

async function lengthenNames(parent, teen) {
  await parent.patch('/account', { displayName: 'Dana-Wilhelmina Featherstonehaugh-Montgomery' });
  await teen.patch('/account', {
    displayName: 'Riley Maximiliana Wolfeschlegelsteinhausenbergerdorff',
  });
  for (const { id, nickname } of await parent.list('/vehicles'))
    await parent.patch(`/vehicles/${id}`, { nickname: `${nickname} that Grandpa left to us` });
}

for (const { width, height, isDark, isCrowded } of PHONES) {
  const title = `${width}-${isDark ? 'dark' : 'light'}${isCrowded ? '-large-text' : ''}`;
  const options = { isDark, viewport: { width, height } };

  test(`every screen is usable when full: ${title}`, async ({ standIn, newPhone }) => {
    test.slow();
    const [parent, teen] = [
      await standIn.signIn(null, 'parent@example.com'),
      await standIn.signIn(null, 'teen@example.com'),
    ];
    if (isCrowded) await lengthenNames(parent, teen);
    await teen.post('/sos', { lat: 41.32, lng: -93.9 });
    const phone = await newPhone(standIn, {
      ...options,
      user: await standIn.signIn(null, parent.email),
    });
    await fullTour(phone, inspector(phone, `${title}-full`, isCrowded));
  });

  test(`every screen is usable when empty: ${title}`, async ({ server, newPhone }) => {
    const phone = await newPhone(server, options);
    await emptyTour(phone, inspector(phone, `${title}-empty`, isCrowded), server);
  });
}
