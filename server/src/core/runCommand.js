import dotenv from 'dotenv';

/** Runs a command with settings from the environment and `.env`. A failure is one message and exit code 1. */
export async function runCommand(command) {
  dotenv.config({ quiet: true });
  try {
    await command(process.env);
  } catch (error) {
    process.stderr.write(`${error.message || error.code}\n`);
    process.exit(1);
  }
}
