import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { launchOptionsFor, sample } from './browser';
import { startServer } from '../../scripts/startServer';

export { expect, sample };

export const test = base.extend<
  { showCamera: (jpeg: string) => Promise<void> },
  { serverUrl: string; cameraFile: string }
>({
  serverUrl: [
    async ({}, provide) => {
      const server = await startServer();
      await provide(server.url);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  cameraFile: [
    async ({}, provide) => {
      const folder = await mkdtemp(join(tmpdir(), 'solver-camera-'));
      await provide(join(folder, 'camera.mjpeg'));
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  launchOptions: [({ cameraFile }, provide) => provide(launchOptionsFor(cameraFile)), { scope: 'worker' }],
  baseURL: ({ serverUrl }, provide) => provide(serverUrl),
  // The camera shows "2x + 3 = 11" unless a test calls this before the app opens it.
  showCamera: [
    async ({ cameraFile }, provide) => {
      await copyFile(sample('linear-equation.jpg'), cameraFile);
      await provide((jpeg) => copyFile(jpeg, cameraFile));
    },
    { auto: true },
  ],
});

/** A fresh install, taken through onboarding to the Solve tab. */
export async function openApp(page: Page) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Free solves left today: 1')).toBeVisible();
}

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => [id, ...nodes.map(({ html }) => html.slice(0, 200))])).toEqual([]);
}
