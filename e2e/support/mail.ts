import {expect} from '@playwright/test';
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {ROOT_DIRECTORY} from '../../dev/scripts/runCommand';

export const MAIL_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/e2e-mail');
// Django's file backend may write several messages to one file.
const MESSAGE_SEPARATOR = '-'.repeat(79);

function listMessages(): string[] {
  return readdirSync(MAIL_DIRECTORY).flatMap(name =>
    readFileSync(path.join(MAIL_DIRECTORY, name), 'utf8').split(
      MESSAGE_SEPARATOR,
    ),
  );
}

/** Waits for the message to `recipient` with `subject`, and returns its code. */
export async function readMailedCode(
  recipient: string,
  subject: string,
): Promise<string> {
  const findMessage = () =>
    listMessages().find(
      message =>
        message.includes(`To: ${recipient}`) &&
        message.includes(`Subject: ${subject}`),
    );
  await expect(() => expect(findMessage()).toBeDefined()).toPass();
  return findMessage()!.match(/Your code: (\S+)/)![1];
}
