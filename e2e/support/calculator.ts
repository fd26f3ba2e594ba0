import type { Page } from '@playwright/test';
import { button, tab } from './controls';

const NAMES: Record<string, string> = {
  '.': 'point',
  '+': 'plus',
  '-': 'minus',
  '×': 'times',
  '÷': 'divided by',
  '^': 'power',
  '/': 'fraction',
  '(': 'open bracket',
  ')': 'close bracket',
  '√': 'square root',
  'ⁿ√': 'nth root',
  sin: 'sine',
  tan: 'tangent',
  ln: 'natural logarithm',
  π: 'pi',
  '←': 'move left',
  '→': 'move right',
  '⌫': 'backspace',
  C: 'clear',
  '=': 'equals',
  '⇧': 'second functions',
  asin: 'inverse sine',
  '²': 'squared',
};

/** The keys for "sin 30)=", found by their spoken names. */
export function keyButtons(page: Page, sequence: string) {
  const keys = sequence.match(/a?sin|tan|ln|ⁿ√|\S/g) ?? [];
  return keys.map((key) => button(page, NAMES[key] ?? key));
}

/** A fresh install, taken through onboarding to the Calculator tab. */
export async function openCalculator(page: Page) {
  await page.goto('/');
  await button(page, 'Continue').click();
  await tab(page, 'Calculator').click();
  await page.getByText('Your tape is empty').waitFor();
}
