const ERROR_NAME_PATTERN = /^[A-Za-z]*(Error|Exception)$/;
/** The form of the codes that Expo modules attach to their errors. */
const ERROR_CODE_PATTERN = /^ERR_[A-Z\d_-]+$/;
const STACK_FRAME_PATTERN = /^\s+at .+(:\d+:\d+|native)\)?$/;

function listStackFrames({ stack = '', message }: Error): string[] {
  // A stack starts with the message, whose own lines could look like frames.
  const lines = stack.replace(message, '').split('\n');
  return lines.filter((line) => STACK_FRAME_PATTERN.test(line));
}

/**
 * Returns a copy of `thrownValue` with only its type, native error code and stack frames.
 * The message is dropped whole, because no pattern can recognize a workout's name.
 */
export function redactError(thrownValue: unknown): Error {
  if (!(thrownValue instanceof Error)) return new Error(`Thrown ${typeof thrownValue}`);

  const name = ERROR_NAME_PATTERN.test(thrownValue.name) ? thrownValue.name : 'Error';
  const code = 'code' in thrownValue ? String(thrownValue.code) : '';
  const redactedError = new Error(ERROR_CODE_PATTERN.test(code) ? `${name} ${code}` : name);
  redactedError.stack = [String(redactedError), ...listStackFrames(thrownValue)].join('\n');
  return redactedError;
}
