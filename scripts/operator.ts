import { initializeApp } from 'firebase-admin/app';

/** Runs an operator's command against the project that the Admin SDK's environment names. */
export async function operate(usage: string, command: () => Promise<string>) {
  try {
    initializeApp();
    console.log(await command());
  } catch (error) {
    console.error(`${(error as Error).message}\nUsage: ${usage}`);
    process.exitCode = 1;
  }
}
