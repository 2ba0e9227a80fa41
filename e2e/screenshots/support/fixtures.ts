import {expect} from '@playwright/test';
import path from 'node:path';
import {test as baseTest} from '../../support/fixtures';
import {Device} from './Device';
import {runStep, type Step} from './steps';
import {listViewports} from './variants';

interface Fixtures {
  /** Opens a new device. Each scene's steps continue from the scene before it. */
  captureScenes(stepsByScene: Record<string, Step>): Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  captureScenes: ({openDevice}, provide, {project, file}) =>
    provide(async stepsByScene => {
      const page = await openDevice({
        viewport: listViewports(project.name)[0],
        reducedMotion: 'reduce',
        timezoneId: 'America/New_York',
      });
      const device = new Device(page, project.name);
      for (const [sceneName, steps] of Object.entries(stepsByScene)) {
        const fileName = `${path.parse(file).name}-${sceneName}.png`;
        await baseTest.step(sceneName, async () => {
          await runStep(device, steps);
          const findings = await device.captureVariants(fileName);
          expect.soft(findings, fileName).toEqual([]);
        });
      }
    }),
});
