import { SettingsError } from './config.js';

function describeError(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Settles like `operation`, but a rejection names `settingName` as the value to correct. */
export async function attributeToSetting<Result>(
  settingName: string,
  operation: Promise<Result>,
): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    throw new SettingsError(`Cannot use ${settingName}. ${describeError(error)}`, { cause: error });
  }
}

/** Runs `main`. If it rejects, prints the error's message without a stack and exits with code 1. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(describeError(error));
    process.exit(1);
  }
}
