import AxeBuilder from '@axe-core/playwright';

const SMALLEST_TARGET = 44;

/** With SCREENSHOTS=folder, saves a picture of a moment that the tour does not reach. */
export async function picture({ page }, name) {
  if (!process.env.SCREENSHOTS) return;
  await page.waitForTimeout(400);
  await page.screenshot({ path: `${process.env.SCREENSHOTS}/moments/${name}.png` });
}

/** What would keep someone from using the screen: axe's serious findings, small targets, and overflow. */
export async function accessProblems(page) {
  const { violations } = await new AxeBuilder({ page }).exclude('[aria-hidden=true]').analyze();
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  return [
    ...serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
    ...(await page.evaluate(layoutProblems, SMALLEST_TARGET)),
  ];
}

function layoutProblems(smallest) {
  const controls = document.querySelectorAll(
    'input, textarea, button, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]',
  );
  const isInScroller = (element) =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || isInScroller(element.parentElement));
  return [...controls]
    .filter(
      (control) =>
        control.checkVisibility({ opacityProperty: true }) &&
        !control.closest('[aria-hidden=true]'),
    )
    .flatMap((control) => {
      const { width, height, right } = control.getBoundingClientRect();
      const name = control.ariaLabel || control.textContent.slice(0, 40);
      if (Math.round(Math.min(width, height)) < smallest)
        return [`small: ${name} is ${width} by ${height}`];
      return right > innerWidth + 1 && !isInScroller(control) ? [`off the screen: ${name}`] : [];
    });
}

/** Enlarges words as a phone's text-size setting does. Icons stay as they are. */
export const enlargeText = (page, scale) =>
  page.evaluate((times) => {
    const sized = [
      ...document.querySelectorAll('[dir=auto]:not([data-enlarged]), input:not([data-enlarged])'),
    ]
      .filter((element) => !element.closest('[aria-hidden=true], [role=tab]'))
      .map((element) => [
        element,
        getComputedStyle(element).fontSize,
        getComputedStyle(element).lineHeight,
      ]);
    for (const [element, fontSize, lineHeight] of sized) {
      element.dataset.enlarged = '';
      element.style.setProperty('font-size', `${parseFloat(fontSize) * times}px`);
      if (lineHeight.endsWith('px'))
        element.style.setProperty('line-height', `${parseFloat(lineHeight) * times}px`);
    }
  }, scale);
