import { expect, expectAccessible, openApp, test } from './support';
import { button } from './support/controls';
import { noteField, problemField } from './support/solveFlow';

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await button(page, 'Type a problem').click();
});

test('two readings are shown as the student types, and a tap settles it', async ({ page }) => {
  await problemField(page).fill('6x^2/3x');
  const readings = page.getByTestId('readings').getByRole('button');
  await expect(readings).toHaveCount(2);
  await expectAccessible(page);
  await button(page, 'the fraction 6 x squared over 3 x, end fraction').dblclick();
  await expect(problemField(page)).toHaveValue('6x^2/(3x)');
  await expect(readings).toHaveCount(0);
});

test('the keys build a fraction, a root and a logarithm', async ({ page }) => {
  const press = async (...keys) => {
    for (const key of keys) await (/^\d+$/.test(key) ? page.keyboard.type(key) : button(page, key).click());
  };
  await press('Fraction', 'x', 'Plus', '1');
  await expect(page.getByTestId('preview').getByRole('img').first()).toHaveAccessibleName(
    /x plus 1 over blank/,
  );
  await press('Move on', '2', 'Move on', 'Equals', 'More keys');
  await press('Root of any index', '3', 'Move on', '27', 'Move on', 'Plus or minus', 'Logarithm', 'Pi');
  await expect(problemField(page)).toHaveValue('(x+1)/(2)=root(3, 27)±log(π)');
});

test('it says that working can be checked, and writes the note', async ({ page }) => {
  await expect(page.getByText('Your working can be checked too.')).toBeVisible();
  await problemField(page).fill('2x+3=11\n2x=8');
  await button(page, 'Check my work').click();
  await expect(noteField(page)).toHaveValue('check my work');
});

test('a long numerator wraps, and nothing scrolls', async ({ page }) => {
  await problemField(page).fill('((x+2)(x+3)+2(x+1)(x+3)+3(x+1)(x+2)+4(x+5)(x+6))/((x+1)(x+2)(x+3))');
  const preview = page.getByTestId('preview');
  await expect(preview.getByRole('img').first()).toBeVisible();
  const overflowing = (root) =>
    [...root.querySelectorAll('div')].filter((node) => node.scrollWidth > node.clientWidth + 2).length;
  await expect.poll(() => preview.evaluate(overflowing)).toBe(0);
});
