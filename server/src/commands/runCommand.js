function describeError(error) {
  const description = error.message || error.code;
  return error.cause instanceof Error
    ? `${description}: ${describeError(error.cause)}`
    : description;
}

/** Runs an entry point. A failure prints one line and exits with status 1. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    console.error(describeError(error));
    process.exit(1);
  }
}
