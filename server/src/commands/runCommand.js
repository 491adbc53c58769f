/** Runs an entry point. A failure prints one line and exits with status 1. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    console.error(error.message || error.code);
    process.exit(1);
  }
}
