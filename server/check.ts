import { checkSetup, type Report } from './checkSetup';
import { readSettings } from './settings';

const MARGIN = 9;

const report: Report = (level, text) => {
  console.log(level.toUpperCase().padEnd(MARGIN) + text.replaceAll('\n', `\n${' '.repeat(MARGIN)}`));
  if (level === 'problem') process.exitCode = 1;
};

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  report('ok', `The settings are valid. Grading with ${settings.MODEL_NAME} at ${settings.MODEL_BASE_URL}`);
  await checkSetup(settings, report);
}

main().catch((error: Error) => report('problem', error.message));
